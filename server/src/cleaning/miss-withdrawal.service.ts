import { getAnomalyId } from '@domain/anomaly';
import { getBusinessDate, type DateRange, type Instant } from '@domain/businessDay';
import { listCleaningOccurrences } from '@domain/cleaningOccurrences';
import { Injectable } from '@nestjs/common';
import { Between, IsNull } from 'typeorm';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { CleaningRecord } from './entities/cleaning-record.entity';
import { CleaningTask } from './entities/cleaning-task.entity';
import { loadSchedule } from './stored-schedule';

function findUndoneMisses(
  transaction: WriteTransaction,
  { from, to }: DateRange,
): Promise<CleaningRecord[]> {
  return transaction
    .createQuery(CleaningRecord)
    .andWhere({
      dueDate: Between(from, to),
      status: 'missed',
      doneAt: IsNull(),
      deletedAt: IsNull(),
    })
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

  /** Withdraws the misses that a change of a task or calendar, made offline at changedAt, had cancelled. */
  async withdrawCancelledMisses(transaction: WriteTransaction, changedAt: Instant): Promise<void> {
    const { timezone } = transaction.establishment;
    const misses = await findUndoneMisses(transaction, {
      from: getBusinessDate(changedAt, timezone),
      to: getBusinessDate(transaction.now, timezone),
    });
    const schedule = await loadSchedule(transaction);
    const tasksById = await transaction.findRows(
      CleaningTask,
      misses.map(miss => miss.taskId),
    );

    function isCancelled({ id, taskId, dueDate, dueAt }: CleaningRecord): boolean {
      const task = tasksById.get(taskId);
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
