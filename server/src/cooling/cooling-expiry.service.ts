import { addMinutesToInstant, type Instant } from '@domain/businessDay';
import { COOLING_MAX_MINUTES } from '@domain/cooling';
import { getCoolingAnomaly } from '@domain/coolingAnomaly';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThanOrEqual, Repository, type FindOptionsWhere } from 'typeorm';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { Clock } from '../common/clock';
import type { RowChange } from '../sync/table-handler';
import { TransactionsService } from '../sync/transactions.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { CoolingCycle } from './entities/cooling-cycle.entity';

const COOLING_CYCLES = { table: 'coolingCycles', entity: CoolingCycle } as const;

/** Matches the partial index on startAt. Durations count whole minutes. */
function getExpiryCondition(now: Instant): FindOptionsWhere<CoolingCycle> {
  return {
    status: 'running',
    deletedAt: IsNull(),
    startAt: LessThanOrEqual(addMinutesToInstant(now, -(COOLING_MAX_MINUTES + 1))),
  };
}

/** Fails the cycles that have no end after their deadline, and opens their anomalies. */
@Injectable()
export class CoolingExpiryService {
  private readonly logger = new Logger(CoolingExpiryService.name);

  constructor(
    @InjectRepository(CoolingCycle) private readonly cycles: Repository<CoolingCycle>,
    private readonly clock: Clock,
    private readonly transactions: TransactionsService,
    private readonly anomalies: AnomalyLifecycleService,
  ) {}

  @Cron(CronExpression.EVERY_MINUTE, { name: 'cooling-expiry', waitForCompletion: true })
  async detectExpiries(): Promise<void> {
    const cycles = await this.cycles.findBy(getExpiryCondition(this.clock.getNow()));
    for (const establishmentId of new Set(cycles.map(cycle => cycle.establishmentId))) {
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
    const cycles = await transaction
      .createQuery(CoolingCycle)
      .andWhere(getExpiryCondition(now))
      .getMany();
    const changes = cycles.map((before): RowChange<CoolingCycle> => ({
      before,
      after: { ...before, status: 'failed' },
    }));
    await transaction.saveChanges(COOLING_CYCLES, 'transition', changes);
    await this.anomalies.openAnomaliesForRows(
      transaction,
      cycles.map(cycle => ({ ...cycle, userId: null })),
      cycle => getCoolingAnomaly(cycle, now),
    );
  }
}
