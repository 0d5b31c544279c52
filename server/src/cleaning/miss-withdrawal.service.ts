import { getAnomalyId } from '@domain/anomaly';
import { getBusinessDate, type DateRange, type Instant } from '@domain/businessDay';
import { listCleaningOccurrences, type CleaningSchedule } from '@domain/cleaningOccurrences';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { CleaningRecord } from './entities/cleaning-record.entity';
import type { CleaningTask } from './entities/cleaning-task.entity';

function findUndoneMisses(
  transaction: WriteTransaction,
  range: DateRange,
): Promise<CleaningRecord[]> {
  return transaction
    .createQuery(CleaningRecord)
    .andWhere('row.dueDate BETWEEN :from AND :to', range)
    .andWhere("row.status = 'missed' AND row.doneAt IS NULL AND row.deletedAt IS NULL")
    .getMany();
}

/** Withdrawing a miss withdraws its anomaly and deletes its record, unless somebody acted on it. */
@Injectable()
export class MissWithdrawalService {
  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  /** Withdraws the misses of range, for a closure that is declared afterwards. */
  async withdrawMisses(transaction: WriteTransaction, range: DateRange): Promise<void> {
    await this.withdrawRecords(transaction, await findUndoneMisses(transaction, range));
  }

  /** Withdraws the misses that a change to tasks, made offline at changedAt, had already cancelled. */
  async withdrawCancelledMisses(
    transaction: WriteTransaction,
    tasks: CleaningTask[],
    schedule: CleaningSchedule,
    changedAt: Instant,
  ): Promise<void> {
    const misses = await findUndoneMisses(transaction, {
      from: getBusinessDate(changedAt, schedule.timeZone),
      to: getBusinessDate(transaction.now, schedule.timeZone),
    });

    function isCancelled({ id, taskId, dueDate, dueAt }: CleaningRecord): boolean {
      const task = tasks.find(candidate => candidate.id === taskId);
      if (!task || dueAt < changedAt) {
        return false;
      }
      const occurrences = listCleaningOccurrences([task], schedule, { from: dueDate, to: dueDate });
      return !occurrences.some(occurrence => occurrence.id === id && occurrence.dueAt === dueAt);
    }

    await this.withdrawRecords(transaction, misses.filter(isCancelled));
  }

  private async withdrawRecords(
    transaction: WriteTransaction,
    misses: CleaningRecord[],
  ): Promise<void> {
    const withdrawnAnomalies = await this.anomalies.withdrawAnomalies(
      transaction,
      misses.map(miss => getAnomalyId('cleaning', miss.id)),
    );
    const withdrawnIds = new Set(withdrawnAnomalies.map(anomaly => anomaly.sourceId));
    await transaction.saveChanges(
      { table: 'cleaningRecords', entity: CleaningRecord },
      'withdraw',
      misses
        .filter(miss => withdrawnIds.has(miss.id))
        .map(before => ({ before, after: { ...before, deletedAt: transaction.now } })),
    );
  }
}
