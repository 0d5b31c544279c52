import {
  ANOMALY_SOURCE_TYPES,
  ANOMALY_STATUSES,
  type AnomalySourceType,
  type AnomalyStatus,
} from '@domain/enums';
import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsIn } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsRequiredText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

/** A generated description quotes several fields of its source, so it can exceed MAX_TEXT_LENGTH. */
const MAX_DESCRIPTION_LENGTH = 10 * MAX_TEXT_LENGTH;

export class AnomalyPayloadDto extends RowPayloadDto {
  @IsIn(ANOMALY_SOURCE_TYPES)
  sourceType!: AnomalySourceType;

  @IsId()
  sourceId!: string;

  @IsOptionalString()
  @IsId()
  equipmentId?: string | null;

  @IsOptionalString()
  @IsRequiredText(MAX_TEXT_LENGTH)
  title?: string | null;

  @IsRequiredText(MAX_DESCRIPTION_LENGTH)
  description!: string;

  @IsIn(ANOMALY_STATUSES)
  status!: AnomalyStatus;

  @IsInstant()
  openedAt!: string;
}
