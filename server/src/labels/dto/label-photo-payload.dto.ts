import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsIsoDate, IsRequiredText, IsText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class LabelPhotoPayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  product!: string;

  @IsIsoDate()
  producedOn!: string;

  @IsIsoDate()
  useBy!: string;

  @IsOptionalString()
  @IsText(MAX_NAME_LENGTH)
  lot?: string | null;

  @IsId()
  photoKey!: string;
}
