import { useForm } from 'react-hook-form';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import type { Instant } from '../../domain/businessDay';
import { getEarliestDoneAt } from '../../domain/cleaningAvailability';
import { getCleaningDeadline } from '../../domain/cleaningStatus';
import { formatDateTime } from '../../domain/frenchFormat';
import { useCleaningCommands } from '../../hooks/cleaning/useCleaningCommands';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useRowsWithDeleted } from '../../hooks/useRows';
import type { CleaningRecord } from '../../services/api/types';
import { trimToNull } from '../../utils/text';
import RecordTimeField from '../records/RecordTimeField';
import EntryFields, { type EntryValues } from './EntryFields';

interface RecordFormProps {
  record: CleaningRecord;
  editReason: string;
}

export default function RecordForm({ record, editReason }: RecordFormProps) {
  const timeZone = useTimeZone();
  const task = useRowsWithDeleted('cleaningTasks').find(({ id }) => id === record.taskId);
  const { editRecord } = useCleaningCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm<EntryValues>({
    defaultValues: {
      isDone: record.doneAt !== null,
      doneAt: record.doneAt ?? record.createdAt,
      reason: record.reason ?? '',
      comment: record.comment ?? '',
    },
  });

  const submission = useFormSubmit(form, async ({ isDone, doneAt, reason, comment }) => {
    const outcome = isDone
      ? { doneAt, reason: record.doneAt ? record.reason : null }
      : { doneAt: null, reason: reason.trim() };
    await editRecord(record, { ...outcome, comment: trimToNull(comment) }, editReason);
    closeWithSuccess('Saisie modifiée');
  });

  function getTimeError(doneAt: Instant): string | null {
    const earliestDoneAt = task && getEarliestDoneAt(task, record, timeZone);
    return earliestDoneAt && doneAt < earliestDoneAt
      ? `Cette tâche ne peut pas être faite avant le ${formatDateTime(earliestDoneAt, timeZone)}.`
      : null;
  }

  return (
    <Screen
      header={<StackHeader isForm title="Modifier la saisie" subtitle={record.taskName} />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <EntryFields form={form} canSettle={record.createdAt <= getCleaningDeadline(record.dueAt)}>
        <RecordTimeField control={form.control} name="doneAt" getError={getTimeError} />
      </EntryFields>
    </Screen>
  );
}
