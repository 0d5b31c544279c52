import type { AnomalyDraft } from '@domain/anomaly';
import { Injectable } from '@nestjs/common';
import type { RowChange } from '../sync/table-handler';
import type { WriteTransaction } from '../sync/write-transaction';
import { Anomaly } from './entities/anomaly.entity';
import { CorrectiveAction } from './entities/corrective-action.entity';

const ANOMALIES = { table: 'anomalies', entity: Anomaly } as const;
const OPEN_STATE = { status: 'open', closedAt: null, closedBy: null } as const;

/** userId is the author of the source record, or null when a deadline opens the anomaly. */
export type AuthoredDraft = AnomalyDraft & { userId: string | null };

/** The anomaly changes that the server makes on behalf of the source features. */
@Injectable()
export class AnomalyLifecycleService {
  /** Opens or reopens the anomaly of each source row that became non-compliant. */
  async openForChanges<Row extends { userId: string | null }>(
    transaction: WriteTransaction,
    changes: RowChange<Row>[],
    getDraft: (row: Row) => AnomalyDraft | null,
  ): Promise<void> {
    const drafts = changes.flatMap(({ before, after }) => {
      const draft = getDraft(after);
      const wasCompliant = !before || getDraft(before) === null;
      return draft && wasCompliant ? [{ ...draft, userId: after.userId }] : [];
    });
    const existingById = await this.createMissingAnomalies(transaction, drafts);
    const reopenings = drafts.flatMap(draft => {
      const before = existingById.get(draft.id);
      return before && before.status !== 'open'
        ? [
            {
              before,
              after: {
                ...before,
                ...OPEN_STATE,
                title: draft.title,
                description: draft.description,
              },
            },
          ]
        : [];
    });
    await transaction.saveChanges(ANOMALIES, 'transition', reopenings);
  }

  /** Creates the anomalies that do not exist yet, and returns the ones that already did. */
  async createMissingAnomalies(
    transaction: WriteTransaction,
    drafts: AuthoredDraft[],
  ): Promise<Map<string, Anomaly>> {
    const existingById = await transaction.findRows(
      Anomaly,
      drafts.map(draft => draft.id),
    );
    const creations = drafts
      .filter(draft => !existingById.has(draft.id))
      .map(draft => ({
        before: undefined,
        after: { ...transaction.createRowMetadata(draft.id), ...draft, ...OPEN_STATE },
      }));
    await transaction.saveChanges(ANOMALIES, 'create', creations);
    return existingById;
  }

  /** Withdraws the open anomalies among anomalyIds that have no corrective action, and returns them. */
  async withdrawAnomalies(transaction: WriteTransaction, anomalyIds: string[]): Promise<Anomaly[]> {
    const openAnomalies = [...(await transaction.findRows(Anomaly, anomalyIds)).values()].filter(
      anomaly => anomaly.status === 'open',
    );
    const idsWithAction = await this.findIdsWithAction(
      transaction,
      openAnomalies.map(anomaly => anomaly.id),
    );
    const changes = openAnomalies
      .filter(anomaly => !idsWithAction.has(anomaly.id))
      .map((before): RowChange<Anomaly> => ({
        before,
        after: { ...before, status: 'withdrawn', closedAt: transaction.now },
      }));
    await transaction.saveChanges(ANOMALIES, 'withdraw', changes);
    return changes.map(change => change.after);
  }

  async findIdsWithAction(
    transaction: WriteTransaction,
    anomalyIds: string[],
  ): Promise<Set<string>> {
    if (anomalyIds.length === 0) {
      return new Set();
    }
    const actions = await transaction
      .createQuery(CorrectiveAction)
      .andWhere('row.anomalyId = ANY(:anomalyIds) AND row.deletedAt IS NULL', { anomalyIds })
      .getMany();
    return new Set(actions.map(action => action.anomalyId));
  }
}
