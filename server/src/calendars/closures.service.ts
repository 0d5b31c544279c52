import { getBusinessDate, type IsoDate } from '@domain/businessDay';
import { Injectable } from '@nestjs/common';
import { rewindCheckpointToDates } from '../cleaning/checkpoints';
import { MissWithdrawalService } from '../cleaning/miss-withdrawal.service';
import { ApiError } from '../common/api-error';
import { Equipment } from '../equipment/entities/equipment.entity';
import {
  HandlesTable,
  type RowChange,
  type RowFields,
  type RowWrite,
  type TableHandler,
  type WriteDecision,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertManager, getReferencedRow } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { closurePayloadSchema, type ClosurePayloadDto } from './dto/closure-payload.dto';
import { Closure } from './entities/closure.entity';

type ClosureWrite = RowWrite<Closure, ClosurePayloadDto>;

function getProposedFields({ payload, current, user }: ClosureWrite): RowFields<Closure> {
  const { equipmentId = null, startDate, endDate = null, reason = null } = payload;
  return {
    equipmentId: current ? current.equipmentId : equipmentId,
    startDate,
    endDate,
    reason,
    userId: current?.userId ?? user.id,
  };
}

/** Anyone may mark equipment out of service from today. Only a manager chooses other dates. */
function evaluateOutageStart(write: ClosureWrite, today: IsoDate): WriteDecision<Closure> {
  const fields = getProposedFields(write);
  if (fields.endDate !== null) {
    assertManager(write.user);
  }
  return { fields: write.user.role === 'manager' ? fields : { ...fields, startDate: today } };
}

/** Anyone may set endDate once, or delete the closure on its first day. */
function evaluateOutageEnd(
  { payload, user }: ClosureWrite,
  current: Closure,
  today: IsoDate,
): WriteDecision<Closure> {
  if (payload.deletedAt && today > current.startDate) {
    assertManager(user);
    return { fields: current };
  }
  return {
    fields: { ...current, endDate: current.endDate ?? payload.endDate ?? null },
    isTransition: true,
  };
}

function evaluateClosure(write: ClosureWrite, today: IsoDate): WriteDecision<Closure> {
  const fields = getProposedFields(write);
  if (fields.equipmentId === null) {
    assertManager(write.user);
    return { fields };
  }
  return write.current
    ? evaluateOutageEnd(write, write.current, today)
    : evaluateOutageStart(write, today);
}

@Injectable()
@HandlesTable()
export class ClosuresService implements TableHandler<Closure, ClosurePayloadDto> {
  readonly table = 'closures';
  readonly entity = Closure;
  readonly payloadSchema = closurePayloadSchema;

  constructor(private readonly missWithdrawal: MissWithdrawalService) {}

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: ClosurePayloadDto[],
  ): Promise<WriteEvaluator<Closure, ClosurePayloadDto>> {
    const equipmentById = await transaction.findRows(
      Equipment,
      payloads.map(payload => payload.equipmentId),
    );
    return write => {
      const today = getBusinessDate(write.writtenAt, transaction.establishment.timezone);
      const decision = evaluateClosure(write, today);
      const { equipmentId, startDate, endDate } = decision.fields;
      if (equipmentId !== null && !write.current) {
        getReferencedRow(equipmentById, 'equipmentId', equipmentId);
      }
      if (endDate !== null && endDate < startDate) {
        throw new ApiError(
          'END_BEFORE_START',
          `endDate ${endDate} must not precede startDate ${startDate}`,
        );
      }
      return decision;
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<Closure>[],
  ): Promise<void> {
    const today = getBusinessDate(transaction.now, transaction.establishment.timezone);
    const establishmentChanges = changes.filter(change => change.after.equipmentId === null);
    for (const { after: closure } of establishmentChanges) {
      if (closure.deletedAt === null) {
        await this.missWithdrawal.withdrawMisses(transaction, {
          from: closure.startDate,
          to: closure.endDate ?? today,
        });
      }
    }
    // An edit can reopen dates that the stored closure no longer names.
    await rewindCheckpointToDates(
      transaction,
      establishmentChanges.flatMap(change => change.before?.startDate ?? []),
    );
  }
}
