import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsOptional } from 'class-validator';
import { IsId, IsIsoDate, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class ClosurePayloadDto extends RowPayloadDto {
  @IsOptional()
  @IsId()
  equipmentId?: string | null;

  @IsIsoDate()
  startDate!: string;

  @IsOptional()
  @IsIsoDate()
  endDate?: string | null;

  @IsOptional()
  @IsText(MAX_TEXT_LENGTH)
  reason?: string | null;
}
