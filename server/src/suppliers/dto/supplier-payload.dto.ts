import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsBoolean } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsRequiredText, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class SupplierPayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  name!: string;

  @IsText(MAX_NAME_LENGTH)
  category!: string;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  contact?: string | null;

  @IsBoolean()
  archived!: boolean;
}
