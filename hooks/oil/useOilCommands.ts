import type { Instant } from '../../domain/businessDay';
import { areSavedTogether } from '../../domain/oil';
import { getOilAnomaly } from '../../domain/oilAnomaly';
import { listMissingChangeActions } from '../../domain/oilChangeAction';
import type { Anomaly, OilLog } from '../../services/api/types';
import { getStorageDay, isDeletedRow, mergeRows } from '../../services/storage/rows';
import { buildCreation, buildEdit, type RowChange } from '../../services/sync/pendingOp';
import { useAnomalies } from '../anomalies/useAnomalies';
import { useFryer } from './useFryers';
import { useAppServices, useUserServices } from '../useServices';

export interface OilLogInput extends Pick<
  OilLog,
  'visual' | 'polarPct' | 'tempC' | 'isFiltered' | 'isToppedUp' | 'volumeLitres' | 'comment'
> {
  /** null means now. */
  loggedAt: Instant | null;
}

export function useOpenOilAnomalies(fryerId: string): Anomaly[] {
  return useAnomalies().filter(
    ({ sourceType, equipmentId, status }) =>
      sourceType === 'oil' && equipmentId === fryerId && status === 'open',
  );
}

/** Each command resolves with the id of the anomaly that it opened, or null. */
export function useOilCommands(fryerId: string) {
  const { clock } = useAppServices();
  const { writer, userId, recordsStore, rowStorage } = useUserServices();
  const fryer = useFryer(fryerId);
  const openAnomalies = useOpenOilAnomalies(fryerId);

  function buildLogCreation(fields: Partial<OilLog> & Pick<OilLog, 'type' | 'loggedAt'>) {
    return buildCreation('oilLogs', {
      ...writer.createRowMetadata(),
      fryerId,
      visual: null,
      polarPct: null,
      tempC: null,
      maxC: fryer?.maxC ?? null,
      isFiltered: false,
      isToppedUp: false,
      isOilChanged: false,
      volumeLitres: null,
      comment: null,
      userId,
      ...fields,
    });
  }

  /** Saves changes with the corrective actions that an oil change adds, so these exist offline too. */
  async function saveLogs(changes: RowChange<'oilLogs'>[]): Promise<string | null> {
    const { rows, allRows } = recordsStore.getState();
    const openedAnomalies = changes
      .filter(({ before }) => !before || !getOilAnomaly(before, fryer?.name))
      .flatMap(({ payload }) => getOilAnomaly(payload, fryer?.name) ?? []);
    const savedLogs = changes.map(change => change.payload);
    const actions = listMissingChangeActions(
      mergeRows(openedAnomalies, openAnomalies),
      mergeRows(rows.oilLogs, savedLogs),
      allRows.correctiveActions,
    );
    const actionCreations = actions.map(action =>
      buildCreation('correctiveActions', { ...writer.createRowMetadata(), ...action }),
    );
    await writer.saveChanges([...changes, ...actionCreations]);
    return openedAnomalies[0]?.id ?? null;
  }

  /** With isOilChanged, also saves a change at the same time, which takes input.volumeLitres. */
  function addCheck({ volumeLitres, ...input }: OilLogInput, isOilChanged: boolean) {
    const loggedAt = input.loggedAt ?? clock.getNow();
    const changes = [buildLogCreation({ ...input, type: 'check', isOilChanged, loggedAt })];
    if (isOilChanged) {
      changes.push(buildLogCreation({ type: 'change', volumeLitres, loggedAt }));
    }
    return saveLogs(changes);
  }

  function addChange(input: OilLogInput) {
    const loggedAt = input.loggedAt ?? clock.getNow();
    return saveLogs([buildLogCreation({ ...input, type: 'change', loggedAt })]);
  }

  async function findPairedLog(log: OilLog): Promise<OilLog | undefined> {
    const storedLogs = await rowStorage.readDays('oilLogs', [getStorageDay('oilLogs', log)]);
    return mergeRows(storedLogs, recordsStore.getState().allRows.oilLogs).find(
      other => !isDeletedRow(other) && areSavedTogether(log, other),
    );
  }

  /** A new time also applies to the check or change saved with log, so the pair keeps its order. */
  async function editLog(log: OilLog, input: OilLogInput, editReason: string) {
    const loggedAt = input.loggedAt ?? log.loggedAt;
    const changes = [buildEdit('oilLogs', log, { ...input, loggedAt }, editReason)];
    const pairedLog = loggedAt === log.loggedAt ? undefined : await findPairedLog(log);
    if (pairedLog) {
      changes.push(buildEdit('oilLogs', pairedLog, { loggedAt }, editReason));
    }
    return saveLogs(changes);
  }

  return { addCheck, addChange, editLog };
}
