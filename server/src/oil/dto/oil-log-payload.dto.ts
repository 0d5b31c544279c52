import { OIL_LOG_TYPES, OIL_VISUALS, type OilLogType, type OilVisual } from '@domain/enums';
import { MAX_OIL_VOLUME_LITRES, MAX_POLAR_PCT, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsBoolean, IsIn, IsOptional } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsMeasurement, IsTemperature, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class OilLogPayloadDto extends RowPayloadDto {
  @IsId()
  fryerId!: string;

  @IsIn(OIL_LOG_TYPES)
  type!: OilLogType;

  @IsOptional()
  @IsMeasurement(0, MAX_POLAR_PCT)
  polarPct?: number | null;

  /** Required when type is check. */
  @IsOptional()
  @IsIn(OIL_VISUALS)
  visual?: OilVisual | null;

  @IsOptional()
  @IsTemperature()
  tempC?: number | null;

  @IsOptional()
  @IsTemperature()
  maxC?: number | null;

  @IsOptional()
  @IsBoolean()
  isFiltered?: boolean | null;

  @IsOptional()
  @IsBoolean()
  isToppedUp?: boolean | null;

  @IsOptional()
  @IsBoolean()
  isOilChanged?: boolean | null;

  @IsOptional()
  @IsMeasurement(0, MAX_OIL_VOLUME_LITRES)
  volumeLitres?: number | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  comment?: string | null;

  @IsInstant()
  loggedAt!: string;
}
