import { getAnomalyId } from '@domain/anomaly';
import type { DateRange } from '@domain/businessDay';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { CleaningRecord } from './entities/cleaning-record.entity';

@Injectable()
export class MissWithdrawalService {
  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  /** Withdraws the anomaly and deletes the record of each miss of range that nobody acted on. */
  async withdrawMisses(transaction: WriteTransaction, range: DateRange): Promise<void> {
    const misses = await transaction
      .createQuery(CleaningRecord)
      .andWhere('row.dueDate BETWEEN :from AND :to', range)
      .andWhere("row.status = 'missed' AND row.doneAt IS NULL AND row.deletedAt IS NULL")
      .getMany();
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
