import { normalizeCode } from '@domain/credentials';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/limits';
import { Length, MaxLength } from 'class-validator';
import { IsId, IsText, TransformString } from '../../common/validators';
import { EmailDto } from './credentials.dto';

export class CurrentPasswordDto {
  @MaxLength(MAX_PASSWORD_LENGTH)
  currentPassword!: string;
}

export class PasswordChangeDto extends CurrentPasswordDto {
  @Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
  newPassword!: string;
}

export class PasswordResetDto extends EmailDto {
  @TransformString(normalizeCode)
  @IsText(MAX_NAME_LENGTH)
  code!: string;

  @Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
  newPassword!: string;
}

export class MemberDto {
  @IsId()
  userId!: string;
}

export class ResetCodeDto {
  code!: string;
  expiresAt!: string;
}

export class ResetMailDto {
  /** False when SMTP_URL is unset. The response is the same whether or not the account exists. */
  isMailEnabled!: boolean;
}
