import { ROLES, type Role } from '@domain/enums';
import { ApiHideProperty } from '@nestjs/swagger';
import { Column, Entity, Unique } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

export const USER_EMAIL_CONSTRAINT = 'users_email_key';

@Entity('users')
@Unique(['id'])
@Unique(USER_EMAIL_CONSTRAINT, ['email'])
export class User extends EstablishmentRow {
  /** null once the account is deleted, and in the rows of their colleagues that staff pull. */
  @Column('text', { nullable: true })
  email!: string | null;

  @Column('text')
  displayName!: string;

  @Column('enum', { enum: ROLES })
  role!: Role;

  @Column('boolean')
  active!: boolean;

  @ApiHideProperty()
  @InstantColumn({ nullable: true, select: false })
  lastSyncAt?: string | null;
}
