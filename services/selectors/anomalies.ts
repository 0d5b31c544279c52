import orderBy from 'lodash/orderBy';
import type { AnomalyDraft } from '../../domain/anomaly';
import { OPEN_ANOMALY_STATE, reopenAnomaly } from '../../domain/anomalyState';
import type { Instant } from '../../domain/businessDay';
import { getCoolingAnomaly } from '../../domain/coolingAnomaly';
import { getRecheckDueAt } from '../../domain/recheck';
import type { Records } from '../../stores/recordsStore';
import type { Anomaly, RowLists, TempReading } from '../api/types';
import { isDeletedRow, mergeRows } from '../storage/rows';
import { listTableOperations, type PendingOp } from '../sync/pendingOp';
import { selectMissedCleaningDrafts } from './cleaning';
import {
  omitRemovedChangeActions,
  selectChangeActionDeletions,
  selectUnpairedCheckEdits,
} from './oilChangeEffects';
import { getSourceAnomaly } from './sourceAnomaly';

export type AwaitedStep = 'action' | 'recheck' | 'manager';

export interface OpenAnomaly {
  anomaly: Anomaly;
  /** The first unfinished step. A pending recheck does not prevent the manager from closing. */
  awaitedStep: AwaitedStep;
  /** Set while a recheck of anomaly.equipmentId is pending, whatever awaitedStep is. */
  recheckDueAt: Instant | null;
}

type ProgressTables = RowLists<'tempReadings' | 'equipment' | 'closures'>;

function buildDerivedAnomaly(draft: AnomalyDraft, userId: string | null, rows: RowLists): Anomaly {
  return {
    ...draft,
    ...OPEN_ANOMALY_STATE,
    userId,
    establishmentId: rows.establishments[0]?.id ?? '',
    revision: 0,
    createdAt: draft.openedAt,
    updatedAt: null,
    editedAt: null,
    deletedAt: null,
  };
}

/** Returns the anomaly that operation opens by making its row non-compliant, or null. */
function getOpenedAnomaly({ table, payload, before }: PendingOp, rows: RowLists): Anomaly | null {
  const draft = getSourceAnomaly(table, payload, rows);
  if (!draft || (before && getSourceAnomaly(table, before, rows))) {
    return null;
  }
  return buildDerivedAnomaly(draft, 'userId' in payload ? payload.userId : null, rows);
}

/** Returns the anomalies as the server will hold them once it has applied the queue. */
function applyQueue(records: Records): Anomaly[] {
  const { serverRows, queue, rows, allRows } = records;
  // An anomaly whose closing was refused is still open.
  const writes = listTableOperations(queue, 'anomalies').filter(
    ({ action, errorCode }) => action !== 'transition' || errorCode === null,
  );
  const anomaliesById = new Map(
    mergeRows(
      serverRows.anomalies,
      writes.map(write => write.payload),
    ).map(anomaly => [anomaly.id, anomaly]),
  );

  function reopenUnlessClosedLater(id: string, cause: PendingOp, draft?: AnomalyDraft): void {
    const anomaly = anomaliesById.get(id);
    const isClosedLater = writes.some(
      write => write.payload.id === id && write.sequence > cause.sequence,
    );
    if (anomaly && anomaly.status !== 'open' && !isClosedLater) {
      anomaliesById.set(id, reopenAnomaly(anomaly, draft));
    }
  }

  for (const operation of [...queue, ...selectUnpairedCheckEdits(records)]) {
    const opened = getOpenedAnomaly(operation, allRows);
    if (opened && !anomaliesById.has(opened.id)) {
      anomaliesById.set(opened.id, opened);
    } else if (opened && operation.action === 'edit') {
      reopenUnlessClosedLater(opened.id, operation, opened);
    }
  }
  const actions = omitRemovedChangeActions(rows.correctiveActions, records);
  for (const operation of [
    ...listTableOperations(queue, 'correctiveActions'),
    ...selectChangeActionDeletions(records),
  ]) {
    const { anomalyId } = operation.payload;
    if (!actions.some(action => action.anomalyId === anomalyId)) {
      reopenUnlessClosedLater(anomalyId, operation);
    }
  }
  return [...anomaliesById.values()];
}

/** Omits the cycles that the server has failed, whose anomalies may have left the working set. */
function selectExpiredCoolingDrafts({ rows, serverRows }: Records, now: Instant): AnomalyDraft[] {
  const failedIds = new Set(
    serverRows.coolingCycles.filter(cycle => cycle.status === 'failed').map(cycle => cycle.id),
  );
  return rows.coolingCycles
    .filter(cycle => cycle.endAt === null && !failedIds.has(cycle.id))
    .flatMap(cycle => getCoolingAnomaly(cycle, now) ?? []);
}

/**
 * Returns the anomalies of the working set, newest first: every open one and the recent closed ones.
 * Those that the server has not created yet are derived, and have revision 0.
 */
export function selectAnomalies(
  records: Records,
  now: Instant,
  lastSyncAt: Instant | null,
): Anomaly[] {
  const deadlineAnomalies = [
    ...selectExpiredCoolingDrafts(records, now),
    ...selectMissedCleaningDrafts(records.rows, now, lastSyncAt),
  ].map(draft => buildDerivedAnomaly(draft, null, records.rows));
  const anomalies = mergeRows(deadlineAnomalies, applyQueue(records)).filter(
    anomaly => !isDeletedRow(anomaly),
  );
  return orderBy(anomalies, ['openedAt', 'title'], ['desc', 'asc']);
}

/** Returns true for an anomaly that the server can only learn of from this phone, unlike a deadline. */
export function isUnsentAnomaly({ revision, userId }: Anomaly): boolean {
  return revision === 0 && userId !== null;
}

/** Returns false when the equipment is inactive or was marked out of service after alert. */
function isEquipmentInUse(alert: TempReading, rows: ProgressTables): boolean {
  return (
    rows.equipment.some(({ id, active }) => id === alert.equipmentId && active) &&
    !rows.closures.some(
      ({ equipmentId, createdAt }) =>
        equipmentId === alert.equipmentId && createdAt >= alert.takenAt,
    )
  );
}

function selectRecheckDueAt(anomaly: Anomaly, rows: ProgressTables): Instant | null {
  const alert =
    anomaly.sourceType === 'temperature' &&
    rows.tempReadings.find(reading => reading.id === anomaly.sourceId);
  return alert && isEquipmentInUse(alert, rows) ? getRecheckDueAt(alert, rows.tempReadings) : null;
}

/** Returns the open ones among anomalies, in the same order, each with what it awaits. */
export function selectOpenAnomalies(anomalies: Anomaly[], records: Records): OpenAnomaly[] {
  const { rows } = records;
  const idsWithAction = new Set(
    omitRemovedChangeActions(rows.correctiveActions, records).map(action => action.anomalyId),
  );
  return anomalies
    .filter(anomaly => anomaly.status === 'open')
    .map(anomaly => {
      const recheckDueAt = selectRecheckDueAt(anomaly, rows);
      const stepAfterAction = recheckDueAt ? 'recheck' : 'manager';
      return {
        anomaly,
        recheckDueAt,
        awaitedStep: idsWithAction.has(anomaly.id) ? stepAfterAction : 'action',
      };
    });
}
