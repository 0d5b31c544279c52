import type { Instant } from '@domain/businessDay';
import { getCleaningAnomaly } from '@domain/cleaningAnomaly';
import { getDetectionStep } from '@domain/cleaningDetection';
import { getOccurrenceSnapshot, type CleaningOccurrence } from '@domain/cleaningOccurrences';
import { buildCleaningPlan, isUnrecordedMiss, type PlanItem } from '@domain/cleaningPlan';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { from, lastValueFrom, mergeMap } from 'rxjs';
import { DataSource } from 'typeorm';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { Clock } from '../common/clock';
import { TransactionsService } from '../sync/transactions.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { loadNextCheckAt, saveCheckpoint } from './checkpoints';
import { CleaningRecord } from './entities/cleaning-record.entity';
import { CleaningTask } from './entities/cleaning-task.entity';
import { loadSchedule } from './stored-schedule';

/** Leaves most of the pool's 10 connections to requests. */
const CONCURRENT_ESTABLISHMENT_COUNT = 4;

/** Finds the establishments whose checkpoint has expired or predates a change of their schedule. */
async function findDueEstablishmentIds(dataSource: DataSource, now: Instant): Promise<string[]> {
  const rows: { id: string }[] = await dataSource.query(
    `SELECT establishment.id FROM cleaning_checkpoints checkpoint
     JOIN establishments establishment ON establishment.id = checkpoint."establishmentId"
     WHERE checkpoint."nextCheckAt" < $1 OR checkpoint."scheduleRevision" < greatest(
       establishment.revision,
       (SELECT max(revision) FROM calendars WHERE "establishmentId" = establishment.id),
       (SELECT max(revision) FROM closures
        WHERE "establishmentId" = establishment.id AND "equipmentId" IS NULL))
     ORDER BY checkpoint."nextCheckAt" DESC`,
    [now],
  );
  return rows.map(row => row.id);
}

function buildMissedRecord(
  transaction: WriteTransaction,
  item: PlanItem<CleaningRecord>,
): CleaningRecord {
  const emptyEntry = { doneAt: null, reason: null, comment: null, userId: null };
  return {
    ...(item.record ?? { ...transaction.createRowMetadata(item.id), ...emptyEntry }),
    ...getOccurrenceSnapshot(item),
    status: 'missed',
  };
}

/** Records missed tasks. Each step holds the establishment's lock, so instances can run it concurrently. */
@Injectable()
export class MissDetectionService {
  private readonly logger = new Logger(MissDetectionService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly transactions: TransactionsService,
    private readonly anomalies: AnomalyLifecycleService,
    private readonly clock: Clock,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, { name: 'detect-missed-cleaning', waitForCompletion: true })
  async detectMisses(): Promise<void> {
    const establishmentIds = await findDueEstablishmentIds(this.dataSource, this.clock.getNow());
    const checks = from(establishmentIds).pipe(
      mergeMap(id => this.checkEstablishment(id), CONCURRENT_ESTABLISHMENT_COUNT),
    );
    await lastValueFrom(checks, { defaultValue: undefined });
  }

  /** A failure leaves the checkpoint unchanged, so the next run retries. */
  private async checkEstablishment(establishmentId: string): Promise<void> {
    try {
      let hasMoreSteps = true;
      while (hasMoreSteps) {
        hasMoreSteps = await this.transactions.runTransaction(establishmentId, transaction =>
          this.runStep(transaction),
        );
      }
    } catch (error) {
      this.logger.error({ err: error, establishmentId }, 'Missed-task detection failed');
    }
  }

  /** Resolves true when expired deadlines remain. */
  private async runStep(transaction: WriteTransaction): Promise<boolean> {
    const { now } = transaction;
    const schedule = await loadSchedule(transaction);
    const checkFrom = (await loadNextCheckAt(transaction, schedule)) ?? now;
    const tasks = await transaction.createQuery(CleaningTask).getMany();
    const { expiredOccurrences, nextCheckAt } = getDetectionStep(tasks, schedule, checkFrom, now);
    await this.recordMisses(transaction, expiredOccurrences);
    await saveCheckpoint(transaction, schedule, nextCheckAt);
    return nextCheckAt < now;
  }

  private async recordMisses(
    transaction: WriteTransaction,
    occurrences: CleaningOccurrence[],
  ): Promise<void> {
    const recordsById = await transaction.findRows(
      CleaningRecord,
      occurrences.map(occurrence => occurrence.id),
    );
    const records = [...recordsById.values()].filter(record => record.deletedAt === null);
    const misses = buildCleaningPlan(occurrences, records, transaction.now)
      .filter(isUnrecordedMiss)
      .map(item => buildMissedRecord(transaction, item));
    await transaction.saveChanges(
      { table: 'cleaningRecords', entity: CleaningRecord },
      'create',
      misses.map(miss => ({ before: recordsById.get(miss.id), after: miss })),
    );
    // The deadline opens the anomaly, so it has no author.
    await this.anomalies.openAnomaliesForRows(
      transaction,
      misses.map(miss => ({ ...miss, userId: null })),
      getCleaningAnomaly,
    );
  }
}
