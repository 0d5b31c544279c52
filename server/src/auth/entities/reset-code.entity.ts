import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../database/columns';

/** 'direct' is a code that a manager or the operator hands over. */
const RESET_CHANNELS = ['direct', 'email'] as const;
export type ResetChannel = (typeof RESET_CHANNELS)[number];

/** One code per user and channel, so an anonymous e-mail request cannot cancel a manager's code. */
@Entity('reset_codes')
export class ResetCode {
  @PrimaryColumn('text')
  @ForeignKey('User', 'id')
  userId!: string;

  @PrimaryColumn('enum', { enum: RESET_CHANNELS })
  channel!: ResetChannel;

  @Column('text')
  codeHash!: string;

  @InstantColumn()
  createdAt!: string;
}
