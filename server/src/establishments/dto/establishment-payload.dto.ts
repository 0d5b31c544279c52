import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits';
import { normalizeSiret, SIRET_PATTERN } from '@domain/siret';
import { IsOptional, IsTimeZone, IsUUID, Matches } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsRequiredText, IsTemperature, IsText, TransformString } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

/** An absent optional field keeps its stored value. */
export class EstablishmentPayloadDto extends RowPayloadDto {
  @IsUUID()
  declare id: string;

  @IsRequiredText(MAX_NAME_LENGTH)
  name!: string;

  @IsTimeZone()
  @IsText(MAX_NAME_LENGTH)
  timezone!: string;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  address?: string | null;

  @IsOptionalString()
  @TransformString(normalizeSiret)
  @Matches(SIRET_PATTERN, { message: '$property must have 14 digits' })
  siret?: string | null;

  @IsOptional()
  @IsTemperature()
  hotServiceMinC?: number;

  @IsOptional()
  @IsTemperature()
  coldServiceMaxC?: number;

  @IsOptional()
  @IsTemperature()
  chilledMaxC?: number;

  @IsOptional()
  @IsTemperature()
  frozenMaxC?: number;

  @IsOptional()
  @IsTemperature()
  highlyPerishableMaxC?: number;

  @IsOptional()
  @IsTemperature()
  produceMaxC?: number;
}
