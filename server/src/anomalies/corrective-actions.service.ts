import { Injectable } from '@nestjs/common';
import {
  HandlesTable,
  type RowChange,
  type RowWrite,
  type TableHandler,
  type WriteDecision,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit, capInstant } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';
import { CorrectiveActionPayloadDto } from './dto/corrective-action-payload.dto';
import { CorrectiveAction } from './entities/corrective-action.entity';

type ActionContent = Pick<CorrectiveAction, 'type' | 'description' | 'photoKey' | 'at'>;

/**
 * An oil change and a late cleaning create their action under a natural id, so several phones can
 * create the same row. Returns the decision for such a repeat, or null for any other write.
 */
function evaluateRepeatedCreation(
  { payload, current, user, writtenAt }: RowWrite<CorrectiveAction, CorrectiveActionPayloadDto>,
  content: ActionContent,
): WriteDecision<CorrectiveAction> | null {
  if (!current || payload.editedAt !== null || payload.editReason || payload.deletedAt) {
    return null;
  }
  const fields = { ...content, anomalyId: current.anomalyId, userId: user.id };
  if (current.deletedAt !== null) {
    // The work was done again after the deletion, unless this creation is older than the deletion.
    return { fields, isTransition: true, restoresRow: writtenAt >= current.deletedAt };
  }
  const isUnchanged =
    content.type === current.type &&
    content.description === current.description &&
    content.photoKey === current.photoKey;
  return isUnchanged || current.userId !== user.id
    ? { fields, isTransition: true, isSuperseded: true }
    : null;
}

@Injectable()
@HandlesTable()
export class CorrectiveActionsService implements TableHandler<
  CorrectiveAction,
  CorrectiveActionPayloadDto
> {
  readonly table = 'correctiveActions';
  readonly entity = CorrectiveAction;
  readonly payloadClass = CorrectiveActionPayloadDto;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  createEvaluator(
    transaction: WriteTransaction,
  ): WriteEvaluator<CorrectiveAction, CorrectiveActionPayloadDto> {
    return write => {
      const { payload, current, user } = write;
      const { type, description, photoKey = null } = payload;
      const content = { type, description, photoKey, at: capInstant(payload.at, transaction.now) };
      const repeatDecision = evaluateRepeatedCreation(write, content);
      if (repeatDecision) {
        return repeatDecision;
      }
      assertCanEdit(write);
      return {
        fields: {
          ...content,
          anomalyId: current?.anomalyId ?? payload.anomalyId,
          userId: current?.userId ?? user.id,
        },
      };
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
