import {
  ANOMALY_SOURCE_TYPES,
  ANOMALY_STATUSES,
  type AnomalySourceType,
  type AnomalyStatus,
} from '@domain/enums';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('anomalies')
@References('Equipment', 'equipmentId')
@References('User', 'userId')
@References('User', 'closedBy')
@Index(['establishmentId', 'equipmentId'], { where: "status = 'open'" })
export class Anomaly extends EstablishmentRow {
  @Column('enum', { enum: ANOMALY_SOURCE_TYPES })
  sourceType!: AnomalySourceType;

  @Column('text')
  sourceId!: string;

  @Column('text', { nullable: true })
  equipmentId!: string | null;

  @Column('text')
  title!: string;

  @Column('text')
  description!: string;

  @Column('enum', { enum: ANOMALY_STATUSES })
  status!: AnomalyStatus;

  @InstantColumn()
  openedAt!: string;

  /** When the anomaly was closed or withdrawn. */
  @InstantColumn({ nullable: true })
  closedAt!: string | null;

  @Column('text', { nullable: true })
  closedBy!: string | null;

  /** The author of the source record or of the report; null when a deadline opened it. */
  @Column('text', { nullable: true })
  userId!: string | null;
}
