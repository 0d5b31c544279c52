import { SERVICE_TYPES, type ReadingKind, type ServiceType } from '@domain/enums';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsIn, IsOptional } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsRequiredText, IsTemperature, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class TempReadingPayloadDto extends RowPayloadDto {
  /** 'cooling' readings are derived from their cycle and never stored. */
  @IsIn(['storage', 'service'])
  kind!: ReadingKind;

  @IsOptionalString()
  @IsId()
  equipmentId?: string | null;

  @IsOptionalString()
  @IsRequiredText(MAX_NAME_LENGTH)
  product?: string | null;

  @IsOptional()
  @IsIn(SERVICE_TYPES)
  serviceType?: ServiceType | null;

  @IsTemperature()
  tempC!: number;

  @IsOptional()
  @IsTemperature()
  minC?: number | null;

  @IsOptional()
  @IsTemperature()
  maxC?: number | null;

  @IsInstant()
  takenAt!: string;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  comment?: string | null;
}
