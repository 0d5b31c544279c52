import type { Instant } from '@domain/businessDay';
import { evaluateCoolingCycle, type CoolingMeasurements } from '@domain/cooling';
import { ApiError } from '../common/api-error';
import type { RowWrite, WriteDecision } from '../sync/table-handler';
import { assertCanEdit, capInstant } from '../sync/write-rules';
import type { CoolingCyclePayloadDto } from './dto/cooling-cycle-payload.dto';
import type { CoolingCycle } from './entities/cooling-cycle.entity';

type CycleWrite = RowWrite<CoolingCycle, CoolingCyclePayloadDto>;
type CycleEnd = Pick<CoolingCycle, 'endTempC' | 'endAt' | 'endedBy' | 'endEnteredAt'>;

const NO_END: CycleEnd = { endTempC: null, endAt: null, endedBy: null, endEnteredAt: null };

function getPayloadEnd({ payload, user, writtenAt }: CycleWrite, now: Instant): CycleEnd | null {
  const { endTempC = null, endAt = null } = payload;
  if ((endAt === null) !== (endTempC === null)) {
    throw new ApiError('INVALID_INPUT', 'endAt and endTempC must be both set or both null');
  }
  return endAt === null
    ? null
    : { endTempC, endAt: capInstant(endAt, now), endedBy: user.id, endEnteredAt: writtenAt };
}

function assertEndAfterStart({ startAt, endAt }: CoolingMeasurements): void {
  if (endAt !== null && endAt < startAt) {
    throw new ApiError('END_BEFORE_START', `endAt ${endAt} must not precede startAt ${startAt}`);
  }
}

/** Returns true when payload records an end that current lacks, as opposed to correcting current's end. */
function isNewEnd(payload: CoolingCyclePayloadDto, current: CoolingCycle): boolean {
  const hasStoredEnd =
    current.endEnteredAt !== null && payload.endEnteredAt === current.endEnteredAt;
  if (!payload.endAt || hasStoredEnd || payload.editReason || payload.deletedAt) {
    return false;
  }
  const endedBy = payload.endedBy ?? current.endedBy;
  return payload.endAt !== current.endAt || endedBy !== current.endedBy;
}

/** Adds the end to current and ignores the payload's start, which may be stale. Of two ends, the first entered wins. */
function evaluateEnd(
  write: CycleWrite,
  current: CoolingCycle,
  now: Instant,
): WriteDecision<CoolingCycle> {
  const cycle = { ...current, ...getPayloadEnd(write, now) };
  assertEndAfterStart(cycle);
  return {
    fields: { ...cycle, status: evaluateCoolingCycle(cycle, now).status },
    isTransition: true,
    preservesUpdatedAt: true,
    isSuperseded: current.endEnteredAt !== null && current.endEnteredAt <= write.writtenAt,
  };
}

/** An edit can correct the end's values, but neither clears the end nor changes who entered it. */
function evaluateCreationOrEdit(write: CycleWrite, now: Instant): WriteDecision<CoolingCycle> {
  assertCanEdit(write);
  const { payload, current, user } = write;
  const payloadEnd = getPayloadEnd(write, now);
  const storedEnd = current?.endAt ? current : null;
  const { endTempC, endAt } = payloadEnd ?? storedEnd ?? NO_END;
  const { endedBy, endEnteredAt } = storedEnd ?? payloadEnd ?? NO_END;
  const cycle = {
    product: payload.product,
    startTempC: payload.startTempC,
    startAt: capInstant(payload.startAt, now),
    endTempC,
    endAt,
    endedBy,
    endEnteredAt,
    userId: current?.userId ?? user.id,
  };
  assertEndAfterStart(cycle);
  // Only the job expires a cycle, so a start and a passing end that sync late open no anomaly.
  const isRunning = endAt === null && current?.status !== 'failed';
  return {
    fields: { ...cycle, status: isRunning ? 'running' : evaluateCoolingCycle(cycle, now).status },
  };
}

export function evaluateCycleWrite(write: CycleWrite, now: Instant): WriteDecision<CoolingCycle> {
  return write.current && isNewEnd(write.payload, write.current)
    ? evaluateEnd(write, write.current, now)
    : evaluateCreationOrEdit(write, now);
}
