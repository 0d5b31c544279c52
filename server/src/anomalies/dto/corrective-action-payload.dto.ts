import { CORRECTIVE_ACTION_TYPES, type CorrectiveActionType } from '@domain/enums';
import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsIn } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsRequiredText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class CorrectiveActionPayloadDto extends RowPayloadDto {
  @IsId()
  anomalyId!: string;

  @IsIn(CORRECTIVE_ACTION_TYPES)
  type!: CorrectiveActionType;

  @IsRequiredText(MAX_TEXT_LENGTH)
  description!: string;

  @IsOptionalString()
  @IsId()
  photoKey?: string | null;

  @IsInstant()
  at!: string;
}
