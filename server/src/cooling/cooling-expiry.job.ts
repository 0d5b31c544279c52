import { addMinutesToInstant, type Instant } from '@domain/businessDay';
import { COOLING_MAX_MINUTES } from '@domain/cooling';
import { getCoolingAnomaly } from '@domain/coolingAnomaly';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource, type SelectQueryBuilder } from 'typeorm';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { Clock } from '../common/clock';
import type { RowChange } from '../sync/table-handler';
import { TransactionsService } from '../sync/transactions.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { CoolingCycle } from './entities/cooling-cycle.entity';

const COOLING_CYCLES = { table: 'coolingCycles', entity: CoolingCycle } as const;

/** The condition matches the partial index on startAt. Durations count whole minutes. */
function filterExpiredCycles(
  query: SelectQueryBuilder<CoolingCycle>,
  now: Instant,
): SelectQueryBuilder<CoolingCycle> {
  return query.andWhere(
    `row.status = 'running' AND row.deletedAt IS NULL AND row.startAt <= :latestStartAt`,
    { latestStartAt: addMinutesToInstant(now, -(COOLING_MAX_MINUTES + 1)) },
  );
}

/** Fails the cycles that have no end after their deadline, and opens their anomalies. */
@Injectable()
export class CoolingExpiryJob {
  private readonly logger = new Logger(CoolingExpiryJob.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly transactions: TransactionsService,
    private readonly anomalies: AnomalyLifecycleService,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, { name: 'cooling-expiry', waitForCompletion: true })
  async runJob(): Promise<void> {
    const query = this.dataSource
      .createQueryBuilder(CoolingCycle, 'row')
      .select('row.establishmentId', 'establishmentId')
      .distinct();
    const rows = await filterExpiredCycles(query, this.clock.getNow()).getRawMany<{
      establishmentId: string;
    }>();
    for (const { establishmentId } of rows) {
      try {
        await this.transactions.runTransaction(establishmentId, transaction =>
          this.expireCycles(transaction),
        );
      } catch (error) {
        this.logger.error({ err: error, establishmentId }, 'Cooling expiry failed');
      }
    }
  }

  /** Reads the cycles under the establishment's lock, so another instance finds none left. */
  private async expireCycles(transaction: WriteTransaction): Promise<void> {
    const { now } = transaction;
    const cycles = await filterExpiredCycles(transaction.createQuery(CoolingCycle), now).getMany();
    const changes = cycles.map((before): RowChange<CoolingCycle> => ({
      before,
      after: { ...before, status: 'failed' },
    }));
    await transaction.saveChanges(COOLING_CYCLES, 'transition', changes);
    await this.anomalies.createMissingAnomalies(
      transaction,
      cycles
        .flatMap(cycle => getCoolingAnomaly(cycle, now) ?? [])
        .map(draft => ({ ...draft, userId: null })),
    );
  }
}
