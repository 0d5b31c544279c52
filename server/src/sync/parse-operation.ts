import type { ZodType } from 'zod';
import { ApiError } from '../common/api-error';
import { operationSchema } from './dto/push.dto';
import type { RowPayloadDto } from './dto/row-payload.dto';
import type { TableHandler } from './table-handler';
import type { TableRegistry } from './table-registry';

export interface ParsedOperation {
  id: string;
  createdAt: string;
  handler: TableHandler;
  payload: RowPayloadDto;
}

function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'payload'}: ${message}`,
    );
    throw new ApiError('INVALID_INPUT', messages.join('; '));
  }
  return result.data;
}

/** Validates one item of `ops`. Throws an ApiError when it is malformed. */
export function parseOperation(input: object, registry: TableRegistry): ParsedOperation {
  const { id, createdAt, table, payload } = parseInput(operationSchema, input);
  const handler = registry.getHandler(table);
  return { id, createdAt, handler, payload: parseInput(handler.payloadSchema, payload) };
}
