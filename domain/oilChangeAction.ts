import type { Instant } from './businessDay';
import type { CorrectiveActionType } from './enums';
import { sortOilLogs, type OilEntry } from './oil';

const ID_SEPARATOR = ':change:';

interface FryerLog extends OilEntry {
  fryerId: string;
  userId: string;
  createdAt: Instant;
}

interface OilAnomaly {
  id: string;
  equipmentId: string | null;
  openedAt: Instant;
}

interface StoredAction {
  id: string;
  anomalyId: string;
  at: Instant;
  deletedAt: Instant | null;
}

interface OilChangeAction {
  id: string;
  anomalyId: string;
  type: CorrectiveActionType;
  description: string;
  photoKey: null;
  at: Instant;
  userId: string;
  /** That of the change, so a late sync does not mark the action « Saisie différée ». */
  createdAt: Instant;
}

export function isOilChangeAction({ id, anomalyId }: StoredAction): boolean {
  return id.startsWith(anomalyId + ID_SEPARATOR);
}

/** Returns the first change of the anomaly's fryer at or after openedAt. logs holds no deleted row. */
export function findCorrectingChange<Log extends FryerLog>(
  anomaly: OilAnomaly,
  logs: Log[],
): Log | undefined {
  return sortOilLogs(logs).find(
    ({ type, fryerId, loggedAt }) =>
      type === 'change' && fryerId === anomaly.equipmentId && loggedAt >= anomaly.openedAt,
  );
}

/**
 * Returns the action that a change in logs adds to each of openAnomalies that lacks one. Phones and
 * the server compute the same id, numbered after the deleted actions, which actions must include.
 */
export function listMissingChangeActions(
  openAnomalies: OilAnomaly[],
  logs: FryerLog[],
  actions: StoredAction[],
): OilChangeAction[] {
  return openAnomalies.flatMap(anomaly => {
    const change = findCorrectingChange(anomaly, logs);
    const changeActions = actions.filter(
      action => action.anomalyId === anomaly.id && isOilChangeAction(action),
    );
    // A deleted action is not added again for the same change.
    const hasAction = changeActions.some(
      action => action.deletedAt === null || action.at === change?.loggedAt,
    );
    if (!change || hasAction) {
      return [];
    }
    return {
      id: anomaly.id + ID_SEPARATOR + changeActions.length,
      anomalyId: anomaly.id,
      type: 'discarded',
      description: 'Huile changée',
      photoKey: null,
      at: change.loggedAt,
      userId: change.userId,
      createdAt: change.createdAt,
    };
  });
}
