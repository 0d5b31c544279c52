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
import {
  coolingCyclePayloadSchema,
  type CoolingCyclePayloadDto,
} from './dto/cooling-cycle-payload.dto';
import { CoolingCycle } from './entities/cooling-cycle.entity';
import { evaluateCycleWrite } from './evaluate-cycle-write';

function isDeadlineExceeded(cycle: CoolingCycle, now: Instant): boolean {
  return evaluateCoolingCycle(cycle, now).causes.includes('deadline_exceeded');
}

/** An edit keeps endEnteredAt, so it is not an end. */
function isEndOfExpiredCycle({ before, after }: RowChange<CoolingCycle>, now: Instant): boolean {
  return (
    before !== undefined &&
    after.endEnteredAt !== before.endEnteredAt &&
    isDeadlineExceeded(before, now)
  );
}

function hasLateEntry({ startAt, createdAt, endAt, endEnteredAt }: CoolingCycle): boolean {
  return (
    isLateEntry(startAt, createdAt) ||
    (endAt !== null && endEnteredAt !== null && isLateEntry(endAt, endEnteredAt))
  );
}

@Injectable()
@HandlesTable()
export class CoolingService implements TableHandler<CoolingCycle, CoolingCyclePayloadDto> {
  readonly table = 'coolingCycles';
  readonly entity = CoolingCycle;
  readonly payloadSchema = coolingCyclePayloadSchema;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  createEvaluator(
    transaction: WriteTransaction,
  ): WriteEvaluator<CoolingCycle, CoolingCyclePayloadDto> {
    return write => evaluateCycleWrite(write, transaction.now);
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<CoolingCycle>[],
    supersededRows: CoolingCycle[],
  ): Promise<void> {
    const { now } = transaction;
    const getDraft = (cycle: CoolingCycle) =>
      cycle.status === 'failed' ? getCoolingAnomaly(cycle, now) : null;
    await this.anomalies.openAnomaliesForChanges(transaction, changes, getDraft);
    // A superseded end that is late only shows that its sender had not received the first one.
    await this.anomalies.openAnomaliesForRows(
      transaction,
      supersededRows.filter(cycle => !isDeadlineExceeded(cycle, now)),
      getDraft,
    );
    const endedCycles = changes
      .filter(change => isEndOfExpiredCycle(change, now))
      .map(change => change.after);
    await this.anomalies.updateDescriptions(
      transaction,
      endedCycles.flatMap(cycle => getDraft(cycle) ?? []),
    );
    await this.anomalies.withdrawAnomalies(
      transaction,
      endedCycles
        .filter(cycle => cycle.status === 'ok' && !hasLateEntry(cycle))
        .map(cycle => getAnomalyId('cooling', cycle.id)),
    );
  }
}
