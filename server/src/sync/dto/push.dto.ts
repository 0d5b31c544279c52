import { MAX_BATCH_OPERATION_COUNT } from '@domain/limits';
import type { WritableTable } from '@domain/tables';
import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsObject, IsString } from 'class-validator';
import type { ErrorCode } from '../../common/api-error';
import { IsId, IsInstant, SkipTransformation } from '../../common/validators';

export class OperationDto {
  @IsId()
  id!: string;

  @IsString()
  table!: WritableTable;

  @IsObject()
  @SkipTransformation()
  @ApiProperty({
    type: 'object',
    additionalProperties: true,
    description: 'The whole row, as the payload schema of its table describes it.',
  })
  payload!: object;

  @IsInstant()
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
