import { ROLES, type Role } from '@domain/enums';
import { MAX_NAME_LENGTH } from '@domain/limits';
import { IsBoolean, IsIn } from 'class-validator';
import { IsRequiredText } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class UserPayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  displayName!: string;

  @IsIn(ROLES)
  role!: Role;

  @IsBoolean()
  active!: boolean;
}
