import { getAnomalyId } from '@domain/anomaly';
import type { Instant } from '@domain/businessDay';
import { evaluateCoolingCycle } from '@domain/cooling';
import { getCoolingAnomaly } from '@domain/coolingAnomaly';
import { isLateEntry } from '@domain/recordRules';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import type { WriteTransaction } from '../sync/write-transaction';
import { evaluateCycleWrite } from './cooling-writes';
import { CoolingCyclePayloadDto } from './dto/cooling-cycle-payload.dto';
import { CoolingCycle } from './entities/cooling-cycle.entity';

/** Returns true when a passing end, entered on time, reaches a cycle that had exceeded its deadline. */
function isExpiryOverridden({ before, after }: RowChange<CoolingCycle>, now: Instant): boolean {
  if (!before || after.endAt === null || after.endEnteredAt === null) {
    return false;
  }
  return (
    after.status === 'ok' &&
    after.endEnteredAt !== before.endEnteredAt &&
    evaluateCoolingCycle(before, now).causes.includes('deadline_exceeded') &&
    !isLateEntry(after.startAt, after.createdAt) &&
    !isLateEntry(after.endAt, after.endEnteredAt)
  );
}

@Injectable()
@HandlesTable()
export class CoolingService implements TableHandler<CoolingCycle, CoolingCyclePayloadDto> {
  readonly table = 'coolingCycles';
  readonly entity = CoolingCycle;
  readonly payloadClass = CoolingCyclePayloadDto;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  createEvaluator(
    transaction: WriteTransaction,
  ): WriteEvaluator<CoolingCycle, CoolingCyclePayloadDto> {
    return write => evaluateCycleWrite(write, transaction.now);
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<CoolingCycle>[],
  ): Promise<void> {
    await this.anomalies.openForChanges(transaction, changes, cycle =>
      cycle.status === 'failed' ? getCoolingAnomaly(cycle, transaction.now) : null,
    );
    await this.anomalies.withdrawAnomalies(
      transaction,
      changes
        .filter(change => isExpiryOverridden(change, transaction.now))
        .map(change => getAnomalyId('cooling', change.after.id)),
    );
  }
}
