import {
  ANOMALY_SOURCE_TYPES,
  ANOMALY_STATUSES,
  type AnomalySourceType,
  type AnomalyStatus,
} from '@domain/enums';
import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsIn, IsOptional } from 'class-validator';
import { IsId, IsInstant, IsRequiredText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

/** A generated description quotes several fields of its source, so it can exceed MAX_TEXT_LENGTH. */
const MAX_DESCRIPTION_LENGTH = 10 * MAX_TEXT_LENGTH;

export class AnomalyPayloadDto extends RowPayloadDto {
  @IsIn(ANOMALY_SOURCE_TYPES)
  sourceType!: AnomalySourceType;

  @IsId()
  sourceId!: string;

  @IsOptional()
  @IsId()
  equipmentId?: string | null;

  @IsOptional()
  @IsRequiredText(MAX_TEXT_LENGTH)
  title?: string | null;

  @IsRequiredText(MAX_DESCRIPTION_LENGTH)
  description!: string;

  @IsIn(ANOMALY_STATUSES)
  status!: AnomalyStatus;

  @IsInstant()
  openedAt!: string;
}
