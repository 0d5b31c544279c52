import { MAX_TEXT_LENGTH } from '@domain/limits';
import { IsInt, IsOptional } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsId, IsInstant, IsText } from '../../common/validators';

export class RowPayloadDto {
  @IsId()
  id!: string;

  /** Above 0 when the phone received the row from the server. Such a payload never creates a row. */
  @IsOptional()
  @IsInt()
  revision?: number | null;

  @IsOptionalString()
  @IsInstant()
  deletedAt?: string | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  editReason?: string | null;
}
