import type { AnomalyDraft } from '@domain/anomaly';
import { OPEN_ANOMALY_STATE, reopenAnomaly } from '@domain/anomalyState';
import { Injectable } from '@nestjs/common';
import { AnomalyEmailsService } from '../notifications/anomaly-emails.service';
import type { RowChange } from '../sync/table-handler';
import type { WriteTransaction } from '../sync/write-transaction';
import { Anomaly } from './entities/anomaly.entity';
import { CorrectiveAction } from './entities/corrective-action.entity';

const ANOMALIES = { table: 'anomalies', entity: Anomaly } as const;

/** userId is the author of the source record, or null when a deadline opens the anomaly. */
export type AuthoredDraft = AnomalyDraft & { userId: string | null };

/** The anomaly changes that the server makes on behalf of the source features. */
@Injectable()
export class AnomalyLifecycleService {
  constructor(private readonly emails: AnomalyEmailsService) {}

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
        ? { before, after: reopenAnomaly(before, draft) }
        : [];
    });
    await transaction.saveChanges(ANOMALIES, 'transition', reopenings);
    await this.emails.enqueueEmails(
      transaction,
      reopenings.map(reopening => reopening.after.id),
    );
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
        after: { ...transaction.createRowMetadata(draft.id), ...draft, ...OPEN_ANOMALY_STATE },
      }));
    await transaction.saveChanges(ANOMALIES, 'create', creations);
    await this.emails.enqueueEmails(
      transaction,
      creations.map(creation => creation.after.id),
    );
    return existingById;
  }

  /** Withdraws the open anomalies among anomalyIds that have no corrective action, and returns them. */
  async withdrawAnomalies(transaction: WriteTransaction, anomalyIds: string[]): Promise<Anomaly[]> {
    const anomalies = await this.findAnomaliesWithoutAction(transaction, anomalyIds);
    const changes = anomalies
      .filter(anomaly => anomaly.status === 'open')
      .map((before): RowChange<Anomaly> => ({
        before,
        after: { ...before, status: 'withdrawn', closedAt: transaction.now },
      }));
    await transaction.saveChanges(ANOMALIES, 'withdraw', changes);
    return changes.map(change => change.after);
  }

  /** Reopens the closed anomalies among anomalyIds that have no corrective action left. */
  async reopenAnomaliesWithoutAction(
    transaction: WriteTransaction,
    anomalyIds: string[],
  ): Promise<void> {
    const anomalies = await this.findAnomaliesWithoutAction(transaction, anomalyIds);
    const changes = anomalies
      .filter(anomaly => anomaly.status === 'closed')
      .map(before => ({ before, after: reopenAnomaly(before) }));
    await transaction.saveChanges(ANOMALIES, 'transition', changes);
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

  private async findAnomaliesWithoutAction(
    transaction: WriteTransaction,
    anomalyIds: string[],
  ): Promise<Anomaly[]> {
    const anomaliesById = await transaction.findRows(Anomaly, anomalyIds);
    const idsWithAction = await this.findIdsWithAction(transaction, [...anomaliesById.keys()]);
    return [...anomaliesById.values()].filter(anomaly => !idsWithAction.has(anomaly.id));
  }
}
