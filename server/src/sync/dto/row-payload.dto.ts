import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsOptional } from 'class-validator';
import { IsId, IsInstant, IsText } from '../../common/validators';

export class RowPayloadDto {
  @IsId()
  id!: string;

  @IsOptional()
  @IsInstant()
  deletedAt?: string | null;

  @IsOptional()
  @IsText(MAX_TEXT_LENGTH)
  editReason?: string | null;
}
