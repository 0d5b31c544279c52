import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { References } from '../../database/references';

/** The outbox: one row for each anomaly that a manager has not been e-mailed about yet. */
@Entity('pending_emails')
@References('Anomaly', 'anomalyId')
@References('User', 'userId')
export class PendingEmail {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: string;

  @Column('uuid')
  establishmentId!: string;

  @Column('text')
  anomalyId!: string;

  @Column('text')
  userId!: string;
}
