import { normalizeCode, normalizeEmail } from '@domain/credentials';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@domain/limits';
import { IsEmail, IsTimeZone, Length, MaxLength } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsRequiredText, IsText, TransformString } from '../../common/validators';

export class EmailDto {
  @TransformString(normalizeEmail)
  @IsEmail()
  @IsText(MAX_EMAIL_LENGTH)
  email!: string;
}

export class SignInDto extends EmailDto {
  @MaxLength(MAX_PASSWORD_LENGTH)
  password!: string;
}

export class SignUpDto extends EmailDto {
  @Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)
  password!: string;

  @IsRequiredText(MAX_NAME_LENGTH)
  displayName!: string;

  @IsOptionalString()
  @IsRequiredText(MAX_NAME_LENGTH)
  establishmentName?: string;

  @IsOptionalString()
  @IsTimeZone()
  @IsText(MAX_NAME_LENGTH)
  timezone?: string;

  @IsOptionalString()
  @TransformString(normalizeCode)
  @IsText(MAX_NAME_LENGTH)
  inviteCode?: string;
}
