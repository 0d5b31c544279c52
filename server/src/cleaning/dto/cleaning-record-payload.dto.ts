import { getCleaningRecordId } from '@domain/cleaningOccurrences';
import { CLEANING_STATUSES, type CleaningStatus } from '@domain/enums';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits';
import { OmitType } from '@nestjs/swagger';
import { Transform, type TransformFnParams } from 'class-transformer';
import { IsIn } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsIsoDate, IsRequiredText, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

/** Leaves a payload with non-string key fields to the validators. */
function toNaturalId({ value, obj: payload }: TransformFnParams): unknown {
  const { taskId, dueDate, mealServiceId } = payload;
  const isWellTyped = [value, taskId, dueDate, mealServiceId ?? ''].every(
    field => typeof field === 'string',
  );
  return isWellTyped && !value.startsWith(`${taskId}:${dueDate}:`)
    ? getCleaningRecordId(payload)
    : value;
}

export class CleaningRecordPayloadDto extends OmitType(RowPayloadDto, ['id']) {
  /** `<taskId>:<dueDate>`, plus `:<mealServiceId>` for a per_service task. Any other id is replaced. */
  @Transform(toNaturalId)
  @IsId()
  id!: string;

  @IsId()
  taskId!: string;

  @IsIsoDate()
  dueDate!: string;

  @IsOptionalString()
  @IsId()
  mealServiceId?: string | null;

  @IsOptionalString()
  @IsRequiredText(MAX_NAME_LENGTH)
  taskName?: string;

  @IsOptionalString()
  @IsRequiredText(MAX_NAME_LENGTH)
  zone?: string;

  @IsOptionalString()
  @IsInstant()
  dueAt?: string;

  @IsIn(CLEANING_STATUSES)
  status!: CleaningStatus;

  @IsOptionalString()
  @IsInstant()
  doneAt?: string | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  reason?: string | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  comment?: string | null;

  /** The author of the version that the sender holds. It identifies that version and is never stored. */
  @IsOptionalString()
  @IsId()
  userId?: string | null;
}
