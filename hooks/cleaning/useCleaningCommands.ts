import { showToast } from '../../components/ToastHost';
import { getLateCleaningAction } from '../../domain/cleaningAnomaly';
import { getOccurrenceSnapshot } from '../../domain/cleaningOccurrences';
import { getEntryStatus } from '../../domain/cleaningStatus';
import type { CleaningRecord } from '../../services/api/types';
import type { CleaningItem } from '../../services/selectors/cleaning';
import {
  buildCreation,
  buildEdit,
  buildTransition,
  type RowChange,
} from '../../services/sync/pendingOp';
import { formatRecordStatus } from '../../utils/cleaningLabels';
import { getErrorMessage } from '../../utils/errorMessages';
import { useSaveFeedback } from '../form/useSaveFeedback';
import { useAppServices, useUserServices } from '../useServices';

interface EntryInput {
  /** A reason marks the task « Non faite »; null marks it done now. */
  reason: string | null;
  comment: string | null;
}

const DONE_ENTRY: EntryInput = { reason: null, comment: null };

function formatConfirmation(records: CleaningRecord[]): string {
  const [record] = records;
  return record && records.length === 1
    ? `${record.taskName} : ${formatRecordStatus(record.status, record.doneAt).toLowerCase()}`
    : `${records.length} tâches faites`;
}

export function useCleaningCommands() {
  const { writer, userId } = useUserServices();
  const { clock } = useAppServices();
  const { showSuccess } = useSaveFeedback();

  function buildEntry(item: CleaningItem, input: EntryInput): RowChange<'cleaningRecords'> {
    const metadata = writer.createRowMetadata(item.id);
    const entry = { ...metadata, ...input, doneAt: input.reason ? null : metadata.createdAt };
    const status = getEntryStatus(item.dueAt, entry, metadata.createdAt);
    // A task done late keeps the reason why it was missed.
    const keptReason = status === 'missed' ? item.record?.reason : null;
    const reason = input.reason ?? keptReason ?? null;
    const record = { ...getOccurrenceSnapshot(item), ...entry, status, reason, userId };
    return item.record
      ? buildTransition('cleaningRecords', item.record, record)
      : buildCreation('cleaningRecords', record);
  }

  function buildLateActions(records: CleaningRecord[]): RowChange<'correctiveActions'>[] {
    return records
      .filter(record => record.status === 'missed')
      .flatMap(({ id, doneAt }) => (doneAt ? getLateCleaningAction(id, doneAt, userId) : []))
      .map(action =>
        buildCreation('correctiveActions', { ...writer.createRowMetadata(), ...action }),
      );
  }

  async function undoEntries(records: CleaningRecord[]): Promise<void> {
    const deletedAt = clock.getNow();
    await writer.saveChanges(
      records.map(record => buildTransition('cleaningRecords', record, { deletedAt })),
    );
    showSuccess('Saisie annulée');
  }

  /** Saves one entry per item, and confirms with a toast that offers to undo an entry made in time. */
  async function recordItems(items: CleaningItem[], input = DONE_ENTRY): Promise<void> {
    const entries = items.map(item => buildEntry(item, input));
    const records = entries.map(entry => entry.payload);
    // The server adds its own action to a late record that arrives without one.
    await writer.saveChanges([...buildLateActions(records), ...entries]);
    const undoAction = {
      label: 'Annuler',
      onPress: () =>
        undoEntries(records).catch(error => showToast(getErrorMessage(error), { isError: true })),
    };
    const isInTime = records.every(record => record.status !== 'missed');
    showSuccess(formatConfirmation(records), { action: isInTime ? undoAction : undefined });
  }

  function editRecord(
    record: CleaningRecord,
    fields: Pick<CleaningRecord, 'doneAt' | 'reason' | 'comment'>,
    editReason: string,
  ): Promise<void> {
    const status = getEntryStatus(record.dueAt, { ...record, ...fields }, clock.getNow());
    return writer.saveChanges([
      buildEdit('cleaningRecords', record, { ...fields, status }, editReason),
    ]);
  }

  return { recordItems, undoEntries, editRecord };
}
