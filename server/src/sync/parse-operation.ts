import type { Type } from '@nestjs/common';
import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { toValidationError } from '../common/validation-error';
import { OperationDto } from './dto/push.dto';
import type { RowPayloadDto } from './dto/row-payload.dto';
import type { TableHandler } from './table-handler';
import type { TableRegistry } from './table-registry';

export interface ParsedOperation {
  id: string;
  createdAt: string;
  handler: TableHandler;
  payload: RowPayloadDto;
}

function parseDto<Dto extends object>(dtoClass: Type<Dto>, input: object): Dto {
  const dto = plainToInstance(dtoClass, input);
  const errors = validateSync(dto, { whitelist: true });
  if (errors.length > 0) {
    throw toValidationError(errors);
  }
  return dto;
}

/** Validates one item of `ops`. Throws an ApiError when it is malformed. */
export function parseOperation(input: object, registry: TableRegistry): ParsedOperation {
  const { id, createdAt, table, payload } = parseDto(OperationDto, input);
  const handler = registry.getHandler(table);
  return { id, createdAt, handler, payload: parseDto(handler.payloadClass, payload) };
}
