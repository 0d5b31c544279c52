import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsOptional } from 'class-validator';
import { IsIsoDate, IsRequiredText, IsText } from '../../common/validators';

export class ReceptionItemDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  productName!: string;

  @IsOptional()
  @IsText(MAX_NAME_LENGTH)
  lot?: string | null;

  @IsOptional()
  @IsIsoDate()
  useBy?: string | null;
}
