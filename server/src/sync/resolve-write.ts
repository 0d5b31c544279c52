import type { AuditAction } from '@domain/enums';
import { ApiError } from '../common/api-error';
import type { RowPayloadDto } from './dto/row-payload.dto';
import type { SyncedRow } from './entities/synced-row.entity';
import type { RowWrite, WriteDecision } from './table-handler';
import { precedesLastWrite } from './write-rules';
import type { WriteTransaction } from './write-transaction';

export interface ResolvedWrite {
  action: AuditAction;
  after: SyncedRow;
  isSuperseded: boolean;
}

/** Builds the version that write proposes and applies last-writer-wins. A tie goes to write. */
export function resolveWrite(
  transaction: WriteTransaction,
  write: RowWrite<SyncedRow, RowPayloadDto>,
  decision: WriteDecision<SyncedRow>,
): ResolvedWrite {
  const { current, payload, writtenAt } = write;
  if (!current && payload.revision) {
    // After a restore an edit can precede the row's creation, and its sender would become the author.
    throw new ApiError(
      'NOT_FOUND',
      `row ${payload.id} with revision ${payload.revision} does not exist`,
    );
  }
  if (!current) {
    const deletedAt = payload.deletedAt ? writtenAt : null;
    // On Node 20, adding keys after a leading spread is 25 times slower than Object.assign.
    const after = Object.assign({}, decision.fields, transaction.createRowMetadata(payload.id), {
      createdAt: writtenAt,
      updatedAt: writtenAt,
      deletedAt,
    });
    return { action: 'create', after, isSuperseded: false };
  }

  const isOlder = precedesLastWrite(writtenAt, current);
  const isBlocked =
    decision.isSuperseded === true || (current.deletedAt !== null && !decision.restoresRow);

  if (payload.deletedAt) {
    const after = { ...current, updatedAt: writtenAt, deletedAt: writtenAt };
    return {
      action: decision.isTransition ? 'transition' : 'delete',
      after,
      isSuperseded: isOlder || isBlocked,
    };
  }
  if (decision.isTransition) {
    const restoredColumns =
      current.deletedAt === null ? {} : { createdAt: writtenAt, editedAt: null, deletedAt: null };
    const after = {
      ...current,
      ...decision.fields,
      ...restoredColumns,
      updatedAt: isOlder || decision.preservesUpdatedAt ? current.updatedAt : writtenAt,
    };
    return { action: 'transition', after, isSuperseded: isBlocked };
  }
  const after = {
    ...current,
    ...decision.fields,
    updatedAt: writtenAt,
    editedAt: writtenAt,
    deletedAt: null,
  };
  return { action: 'edit', after, isSuperseded: isOlder || isBlocked };
}
