import { MAX_ID_LENGTH } from '@domain/limits';
import { MaxLength } from 'class-validator';
import { User } from '../../users/entities/user.entity';

export class SessionTokenDto {
  @MaxLength(MAX_ID_LENGTH)
  refreshToken!: string;
}

export class SessionDto {
  accessToken!: string;
  refreshToken!: string;
  user!: User;
}
