import type { Instant } from '@domain/businessDay';
import { sortOilLogs } from '@domain/oil';
import {
  findCorrectingChange,
  isOilChangeAction,
  listMissingChangeActions,
} from '@domain/oilChangeAction';
import { Injectable } from '@nestjs/common';
import { Any, IsNull, MoreThanOrEqual } from 'typeorm';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { Anomaly } from '../anomalies/entities/anomaly.entity';
import { CorrectiveAction } from '../anomalies/entities/corrective-action.entity';
import type { WriteTransaction } from '../sync/write-transaction';
import { OilLog } from './entities/oil-log.entity';

const CORRECTIVE_ACTIONS = { table: 'correctiveActions', entity: CorrectiveAction } as const;

function findOilChangesFrom(transaction: WriteTransaction, from: Instant): Promise<OilLog[]> {
  return transaction
    .createQuery(OilLog)
    .andWhere({ type: 'change', loggedAt: MoreThanOrEqual(from), deletedAt: IsNull() })
    .getMany();
}

/** Keeps the corrective actions that stand for oil changes consistent with oilLogs. */
@Injectable()
export class OilChangeActionsService {
  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  /** Adds the actions that no phone could add, because a check and its change came from different phones. */
  async addMissingActions(transaction: WriteTransaction, fryerIds: string[]): Promise<void> {
    const openAnomalies = await transaction
      .createQuery(Anomaly)
      .andWhere({ sourceType: 'oil', status: 'open', equipmentId: Any(fryerIds) })
      .orderBy('row.openedAt')
      .getMany();
    const [oldestAnomaly] = openAnomalies;
    if (!oldestAnomaly) {
      return;
    }
    const oilChanges = await findOilChangesFrom(transaction, oldestAnomaly.openedAt);
    const actions = await transaction
      .createQuery(CorrectiveAction)
      .andWhere({ anomalyId: Any(openAnomalies.map(anomaly => anomaly.id)) })
      .getMany();
    const creations = listMissingChangeActions(openAnomalies, oilChanges, actions).map(action => ({
      before: undefined,
      after: { ...transaction.createRowMetadata(action.id), ...action },
    }));
    await transaction.saveChanges<CorrectiveAction>(CORRECTIVE_ACTIONS, 'create', creations);
  }

  /** Gives oilChanges the actions that a later change of their fryer took because it synced first. */
  async updateActionsAfter(transaction: WriteTransaction, oilChanges: OilLog[]): Promise<void> {
    const [oldestChange] = sortOilLogs(oilChanges);
    if (!oldestChange) {
      return;
    }
    const storedChanges = await findOilChangesFrom(transaction, oldestChange.loggedAt);
    const otherChanges = sortOilLogs(
      storedChanges.filter(stored => !oilChanges.some(({ id }) => id === stored.id)),
    );
    for (const { fryerId, loggedAt } of oilChanges) {
      const nextChange = otherChanges.find(
        other => other.fryerId === fryerId && other.loggedAt > loggedAt,
      );
      if (nextChange) {
        await this.updateActionsAt(transaction, nextChange.loggedAt);
      }
    }
  }

  /**
   * Updates the oil change actions that are dated at. Each one moves to the change that now follows
   * its anomaly, or is deleted when there is none.
   */
  async updateActionsAt(transaction: WriteTransaction, at: Instant): Promise<void> {
    const actions = await transaction
      .createQuery(CorrectiveAction)
      .andWhere({ at, deletedAt: IsNull() })
      .getMany();
    const anomaliesById = await transaction.findRows(
      Anomaly,
      actions.map(action => action.anomalyId),
    );
    for (const action of actions.filter(isOilChangeAction)) {
      const anomaly = anomaliesById.get(action.anomalyId);
      if (anomaly) {
        await this.updateAction(transaction, action, anomaly);
      }
    }
  }

  private async updateAction(
    transaction: WriteTransaction,
    before: CorrectiveAction,
    anomaly: Anomaly,
  ): Promise<void> {
    const oilChanges = await findOilChangesFrom(transaction, anomaly.openedAt);
    const oilChange = findCorrectingChange(anomaly, oilChanges);
    if (!oilChange) {
      const after = { ...before, deletedAt: transaction.now };
      await transaction.saveChanges(CORRECTIVE_ACTIONS, 'delete', [{ before, after }]);
      await this.anomalies.reopenAnomaliesWithoutAction(transaction, [anomaly.id]);
    } else if (oilChange.loggedAt !== before.at) {
      const { loggedAt, userId, createdAt } = oilChange;
      const after = { ...before, at: loggedAt, userId, createdAt };
      await transaction.saveChanges(CORRECTIVE_ACTIONS, 'edit', [{ before, after }]);
    }
  }
}
