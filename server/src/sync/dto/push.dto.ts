import { MAX_BATCH_OPERATION_COUNT } from '@domain/limits';
import type { WritableTable } from '@domain/tables';
import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsObject } from 'class-validator';
import { z } from 'zod';
import type { ErrorCode } from '../../common/api-error';
import { SkipTransformation } from '../../common/validators';
import * as fields from './fields';

/** The handler of table validates payload. */
export const operationSchema = z.object({
  id: fields.id,
  table: z.string(),
  payload: z.unknown(),
  createdAt: fields.instant,
});

export class OperationDto {
  id!: string;
  table!: WritableTable;

  @ApiProperty({
    type: 'object',
    additionalProperties: true,
    description: 'The whole row, as the payload schema of its table describes it.',
  })
  payload!: object;

  createdAt!: string;
}

export class PushRequestDto {
  /** OperationsService validates each item separately, so an invalid one rejects only itself. */
  @IsArray()
  @ArrayMaxSize(MAX_BATCH_OPERATION_COUNT)
  @IsObject({ each: true })
  @SkipTransformation()
  ops!: OperationDto[];
}

export class OperationResultDto {
  id!: string;
  status!: 'applied' | 'superseded' | 'rejected';
  errorCode?: ErrorCode;
  message?: string;
}

export class PushResponseDto {
  results!: OperationResultDto[];
}
