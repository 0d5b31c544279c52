import { EQUIPMENT_KINDS, type EquipmentKind } from '@domain/enums';
import { MAX_NAME_LENGTH, MAX_SORT_ORDER } from '@domain/limits';
import { IsBoolean, IsIn, IsInt, IsOptional, Max, Min } from 'class-validator';
import { IsRequiredText, IsTemperature } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class EquipmentPayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  name!: string;

  @IsIn(EQUIPMENT_KINDS)
  kind!: EquipmentKind;

  @IsOptional()
  @IsTemperature()
  minC?: number | null;

  @IsOptional()
  @IsTemperature()
  maxC?: number | null;

  @IsBoolean()
  active!: boolean;

  @IsOptional()
  @IsInt()
  @Min(0)
  @Max(MAX_SORT_ORDER)
  sortOrder?: number;
}
