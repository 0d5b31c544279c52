import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsOptional } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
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

  @IsOptionalString()
  @IsInstant()
  endAt?: string | null;

  /** Only distinguishes two ends with the same endAt. The stored endedBy is the sender. */
  @IsOptionalString()
  @IsId()
  endedBy?: string | null;

  /** Only identifies the end that an edit corrects. The stored value is the operation's createdAt. */
  @IsOptionalString()
  @IsInstant()
  endEnteredAt?: string | null;
}
