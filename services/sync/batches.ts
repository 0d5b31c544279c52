import { MAX_BATCH_OPERATION_COUNT } from '../../domain/limits';
import { RequestError } from '../api/RequestError';
import type { SessionClient } from '../api/SessionClient';
import type { Schemas } from '../api/types';
import type { PendingOp } from './pendingOp';

export type OperationResult = Schemas['OperationResultDto'];

/** At most 1.5 MB in UTF-8: below the limits of a request body and of a stored value. */
const MAX_BATCH_JSON_LENGTH = 500_000;

/** Returns the leading operations that fit in one request, and always the first one. */
export function takeBatch(operations: PendingOp[]): PendingOp[] {
  const batch: PendingOp[] = [];
  let jsonLength = 0;
  for (const operation of operations.slice(0, MAX_BATCH_OPERATION_COUNT)) {
    jsonLength += JSON.stringify(operation).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) {
      break;
    }
    batch.push(operation);
  }
  return batch;
}

/** Returns one result per operation. A permanent refusal of the request rejects each of them. */
export async function sendBatch(
  api: SessionClient,
  batch: PendingOp[],
): Promise<OperationResult[]> {
  const data: Schemas['PushRequestDto'] = {
    ops: batch.map(({ id, table, payload, editReason, createdAt }) => ({
      id,
      table,
      payload: { ...payload, editReason },
      createdAt,
    })),
  };
  try {
    const { results } = await api.sendRequest<Schemas['PushResponseDto']>({
      method: 'POST',
      url: '/ops',
      data,
    });
    if (batch.some((operation, index) => results[index]?.id !== operation.id)) {
      throw new Error('POST /ops must return one result per operation, in order');
    }
    return results;
  } catch (error) {
    if (error instanceof RequestError && error.isPermanent) {
      return batch.map(({ id }) => ({
        id,
        status: 'rejected',
        errorCode: error.errorCode ?? undefined,
      }));
    }
    throw error;
  }
}
