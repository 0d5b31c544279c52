import { CORRECTIVE_ACTION_TYPES, type CorrectiveActionType } from '@domain/enums';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('corrective_actions')
@References('User', 'userId')
@Index(['establishmentId', 'anomalyId'])
export class CorrectiveAction extends EstablishmentRow {
  /** Not a foreign key: a phone can act on an anomaly that the server has not created yet. */
  @Column('text')
  anomalyId!: string;

  @Column('enum', { enum: CORRECTIVE_ACTION_TYPES })
  type!: CorrectiveActionType;

  @Column('text')
  description!: string;

  @Column('text', { nullable: true })
  photoKey!: string | null;

  @InstantColumn()
  at!: string;

  @Column('text')
  userId!: string;
}
