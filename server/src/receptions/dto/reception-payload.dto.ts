import {
  RECEPTION_CATEGORIES,
  RECEPTION_DECISIONS,
  type ReceptionCategory,
  type ReceptionDecision,
} from '@domain/enums';
import { MAX_RECEPTION_ITEM_COUNT, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsBoolean, IsIn, IsOptional } from 'class-validator';
import { IsId, IsInstant, IsListOf, IsTemperature, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';
import { ReceptionItemDto } from './reception-item.dto';

export class ReceptionPayloadDto extends RowPayloadDto {
  @IsId()
  supplierId!: string;

  @IsInstant()
  receivedAt!: string;

  /** Defaults to the stored category, then to 'chilled', or to 'dry' when tempC is absent. */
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

  @IsOptional()
  @IsText(MAX_TEXT_LENGTH)
  reason?: string | null;

  @IsOptional()
  @IsId()
  notePhotoKey?: string | null;
}
