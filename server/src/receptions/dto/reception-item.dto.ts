import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsIsoDate, IsRequiredText, IsText } from '../../common/validators';

export class ReceptionItemDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  productName!: string;

  @IsOptionalString()
  @IsText(MAX_NAME_LENGTH)
  lot?: string | null;

  @IsOptionalString()
  @IsIsoDate()
  useBy?: string | null;
}
