import { isOilChangeAction } from '@domain/oilChangeAction';
import { Injectable } from '@nestjs/common';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit, capInstant } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';
import {
  correctiveActionPayloadSchema,
  type CorrectiveActionPayloadDto,
} from './dto/corrective-action-payload.dto';
import { CorrectiveAction } from './entities/corrective-action.entity';

/** The action of an oil change has a natural id, so several phones can create the same row. */
function isRepeatedCreation(
  payload: CorrectiveActionPayloadDto,
  current: CorrectiveAction,
): boolean {
  return (
    isOilChangeAction(current) && !payload.revision && !payload.editReason && !payload.deletedAt
  );
}

@Injectable()
@HandlesTable()
export class CorrectiveActionsService implements TableHandler<
  CorrectiveAction,
  CorrectiveActionPayloadDto
> {
  readonly table = 'correctiveActions';
  readonly entity = CorrectiveAction;
  readonly payloadSchema = correctiveActionPayloadSchema;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  createEvaluator(
    transaction: WriteTransaction,
  ): WriteEvaluator<CorrectiveAction, CorrectiveActionPayloadDto> {
    return write => {
      const { payload, current, user, writtenAt } = write;
      const fields = {
        anomalyId: current?.anomalyId ?? payload.anomalyId,
        type: payload.type,
        description: payload.description,
        photoKey: payload.photoKey ?? null,
        at: capInstant(payload.at, transaction.now),
      };
      if (current && isRepeatedCreation(payload, current)) {
        // A creation that follows the deletion stands for a new oil change.
        const restoresRow = current.deletedAt !== null && writtenAt >= current.deletedAt;
        return {
          fields: { ...fields, userId: user.id },
          isTransition: true,
          restoresRow,
          isSuperseded: !restoresRow,
        };
      }
      assertCanEdit(write);
      return { fields: { ...fields, userId: current?.userId ?? user.id } };
    };
  }

  applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<CorrectiveAction>[],
  ): Promise<void> {
    const deletions = changes.filter(change => change.after.deletedAt !== null);
    return this.anomalies.reopenAnomaliesWithoutAction(
      transaction,
      deletions.map(deletion => deletion.after.anomalyId),
    );
  }
}
