import type { AnomalyDraft } from '@domain/anomaly';
import { OPEN_ANOMALY_STATE, reopenAnomaly } from '@domain/anomalyState';
import type { Instant } from '@domain/businessDay';
import { Injectable } from '@nestjs/common';
import { Any, IsNull } from 'typeorm';
import { AnomalyEmailsService } from '../notifications/anomaly-emails.service';
import type { RowChange } from '../sync/table-handler';
import type { WriteTransaction } from '../sync/write-transaction';
import { Anomaly } from './entities/anomaly.entity';
import { CorrectiveAction } from './entities/corrective-action.entity';

const ANOMALIES = { table: 'anomalies', entity: Anomaly } as const;

interface SourceRow {
  /** The author of the source record, or null when a deadline opens the anomaly. */
  userId: string | null;
  editedAt: Instant | null;
}

type DraftBuilder<Row> = (row: Row) => AnomalyDraft | null;

interface Opening {
  draft: AnomalyDraft;
  userId: string | null;
  isEdit: boolean;
}

/** A manager can close an anomaly that their phone derived, before the server detects its cause. */
function shouldReopen({ status, closedAt }: Anomaly, { draft, isEdit }: Opening): boolean {
  return closedAt !== null && (status === 'withdrawn' || isEdit || closedAt < draft.openedAt);
}

/** The anomaly changes that the server makes on behalf of the source features. */
@Injectable()
export class AnomalyLifecycleService {
  constructor(private readonly emails: AnomalyEmailsService) {}

  /** Opens or reopens the anomaly of each source row that became non-compliant. */
  openAnomaliesForChanges<Row extends SourceRow>(
    transaction: WriteTransaction,
    changes: RowChange<Row>[],
    getDraft: DraftBuilder<Row>,
  ): Promise<void> {
    const openingsById = new Map<string, Opening>();
    for (const { before, after } of changes) {
      const draft = getDraft(after);
      if (draft && (!before || getDraft(before) === null)) {
        const isEdit = before !== undefined && before.editedAt !== after.editedAt;
        openingsById.set(draft.id, { draft, userId: after.userId, isEdit });
      }
    }
    return this.saveOpenings(transaction, openingsById);
  }

  /** Opens the anomaly of each non-compliant row that no stored write made so: a deadline or a superseded write. */
  openAnomaliesForRows<Row extends SourceRow>(
    transaction: WriteTransaction,
    rows: Row[],
    getDraft: DraftBuilder<Row>,
  ): Promise<void> {
    const changes = rows.map(after => ({ before: undefined, after }));
    return this.openAnomaliesForChanges(transaction, changes, getDraft);
  }

  /** Gives each anomaly the description of its draft, and leaves its status unchanged. */
  async updateDescriptions(transaction: WriteTransaction, drafts: AnomalyDraft[]): Promise<void> {
    const anomaliesById = await transaction.findRows(
      Anomaly,
      drafts.map(draft => draft.id),
    );
    const changes = drafts.flatMap(({ id, description }) => {
      const before = anomaliesById.get(id);
      return before ? { before, after: { ...before, description } } : [];
    });
    await transaction.saveChanges(ANOMALIES, 'transition', changes);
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
      .andWhere({ anomalyId: Any(anomalyIds), deletedAt: IsNull() })
      .getMany();
    return new Set(actions.map(action => action.anomalyId));
  }

  private async saveOpenings(
    transaction: WriteTransaction,
    openingsById: Map<string, Opening>,
  ): Promise<void> {
    const anomaliesById = await transaction.findRows(Anomaly, [...openingsById.keys()]);
    const creations: RowChange<Anomaly>[] = [];
    const reopenings: RowChange<Anomaly>[] = [];
    for (const [id, opening] of openingsById) {
      const { draft, userId } = opening;
      const before = anomaliesById.get(id);
      if (!before) {
        const metadata = transaction.createRowMetadata(id);
        creations.push({ before, after: { ...metadata, ...draft, ...OPEN_ANOMALY_STATE, userId } });
      } else if (shouldReopen(before, opening)) {
        reopenings.push({ before, after: reopenAnomaly(before, draft) });
      }
    }
    await transaction.saveChanges(ANOMALIES, 'create', creations);
    await transaction.saveChanges(ANOMALIES, 'transition', reopenings);
    await this.emails.enqueueEmails(
      transaction,
      [...creations, ...reopenings].map(change => change.after.id),
    );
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
