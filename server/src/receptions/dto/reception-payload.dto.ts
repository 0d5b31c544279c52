import {
  RECEPTION_CATEGORIES,
  RECEPTION_DECISIONS,
  type ReceptionCategory,
  type ReceptionDecision,
} from '@domain/enums';
import { MAX_RECEPTION_ITEM_COUNT, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsBoolean, IsIn, IsOptional } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsListOf, IsTemperature, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';
import { ReceptionItemDto } from './reception-item.dto';

export class ReceptionPayloadDto extends RowPayloadDto {
  @IsId()
  supplierId!: string;

  @IsInstant()
  receivedAt!: string;

  /** Defaults to 'dry' without tempC; with it, to the category of the stored tempC, then to 'chilled'. */
  @IsOptional()
  @IsIn(RECEPTION_CATEGORIES)
  category?: ReceptionCategory;

  @IsListOf(ReceptionItemDto, MAX_RECEPTION_ITEM_COUNT)
  items!: ReceptionItemDto[];

  @IsOptional()
  @IsTemperature()
  tempC?: number | null;

  @IsOptional()
  @IsTemperature()
  maxC?: number | null;

  @IsBoolean()
  packagingOk!: boolean;

  @IsBoolean()
  vehicleOk!: boolean;

  @IsIn(RECEPTION_DECISIONS)
  decision!: ReceptionDecision;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  reason?: string | null;

  @IsOptionalString()
  @IsId()
  notePhotoKey?: string | null;
}
