import { getAnomalyId } from '../../domain/anomaly';
import { areSavedTogether } from '../../domain/oil';
import { findCorrectingChange, isOilChangeAction } from '../../domain/oilChangeAction';
import type { Records } from '../../stores/recordsStore';
import type { CorrectiveAction } from '../api/types';
import { buildDeletion, listTableOperations, type PendingOp } from '../sync/pendingOp';

function listChangeCorrections(queue: PendingOp[]): PendingOp<'oilLogs'>[] {
  return listTableOperations(queue, 'oilLogs').filter(({ before }) => before?.type === 'change');
}

/** Returns the edits by which the server will clear isOilChanged on the checks whose change the queue deletes. */
export function selectUnpairedCheckEdits({ queue, rows }: Records): PendingOp<'oilLogs'>[] {
  return listChangeCorrections(queue)
    .filter(({ action }) => action === 'delete')
    .flatMap(deletion =>
      rows.oilLogs
        .filter(log => areSavedTogether(log, deletion.payload))
        .map(check => ({
          ...deletion,
          action: 'edit',
          before: check,
          payload: { ...check, isOilChanged: false },
        })),
    );
}

/** Returns the deletions that the server will apply to the actions whose oil change the queue removes. */
export function selectChangeActionDeletions({
  queue,
  rows,
  allRows,
}: Records): PendingOp<'correctiveActions'>[] {
  function hasCorrectingChange({ anomalyId }: CorrectiveAction): boolean {
    return allRows.oilLogs.some(
      ({ id, fryerId, loggedAt }) =>
        getAnomalyId('oil', id) === anomalyId &&
        findCorrectingChange(
          { id: anomalyId, equipmentId: fryerId, openedAt: loggedAt },
          rows.oilLogs,
        ),
    );
  }

  return listChangeCorrections(queue).flatMap(correction =>
    rows.correctiveActions
      .filter(
        action =>
          isOilChangeAction(action) &&
          action.at === correction.before?.loggedAt &&
          !hasCorrectingChange(action),
      )
      .map(action => ({ ...correction, ...buildDeletion('correctiveActions', action) })),
  );
}

/** Returns actions without those that selectChangeActionDeletions deletes. */
export function omitRemovedChangeActions(
  actions: CorrectiveAction[],
  records: Records,
): CorrectiveAction[] {
  const removedIds = selectChangeActionDeletions(records).map(({ payload }) => payload.id);
  return actions.filter(action => !removedIds.includes(action.id));
}
