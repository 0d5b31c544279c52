import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsIsoDate, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class ClosurePayloadDto extends RowPayloadDto {
  @IsOptionalString()
  @IsId()
  equipmentId?: string | null;

  @IsIsoDate()
  startDate!: string;

  @IsOptionalString()
  @IsIsoDate()
  endDate?: string | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  reason?: string | null;
}
