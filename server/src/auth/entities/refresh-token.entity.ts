import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../database/columns';

@Entity('refresh_tokens')
export class RefreshToken {
  @PrimaryColumn('text')
  tokenHash!: string;

  /** Shared by all the tokens that descend from one sign-in. */
  @Index()
  @Column('uuid')
  sessionId!: string;

  /** The number of rotations since the sign-in. */
  @Column('integer')
  generation!: number;

  @Index()
  @Column('text')
  @ForeignKey('User', 'id')
  userId!: string;

  @InstantColumn()
  createdAt!: string;
}
