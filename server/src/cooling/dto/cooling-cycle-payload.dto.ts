import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsOptional } from 'class-validator';
import { IsId, IsInstant, IsRequiredText, IsTemperature } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class CoolingCyclePayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  product!: string;

  @IsTemperature()
  startTempC!: number;

  @IsInstant()
  startAt!: string;

  @IsOptional()
  @IsTemperature()
  endTempC?: number | null;

  @IsOptional()
  @IsInstant()
  endAt?: string | null;

  /** Only distinguishes two ends with the same endAt. The stored endedBy is the sender. */
  @IsOptional()
  @IsId()
  endedBy?: string | null;
}
