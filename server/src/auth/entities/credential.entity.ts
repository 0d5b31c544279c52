import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** Kept apart from User, whose rows are synced to phones. */
@Entity('credentials')
export class Credential {
  @PrimaryColumn('text')
  @ForeignKey('User', 'id')
  userId!: string;

  @Column('text')
  passwordHash!: string;
}
