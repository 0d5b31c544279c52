import {
  READING_KINDS,
  READING_STATUSES,
  SERVICE_TYPES,
  type ReadingKind,
  type ReadingStatus,
  type ServiceType,
} from '@domain/enums';
import { Check, Column, Entity } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('temp_readings')
@References('Equipment', 'equipmentId')
@References('User', 'userId')
@Check('"tempC" BETWEEN -40 AND 300')
export class TempReading extends EstablishmentRow {
  @Column('enum', { enum: READING_KINDS })
  kind!: ReadingKind;

  @Column('text', { nullable: true })
  equipmentId!: string | null;

  @Column('text', { nullable: true })
  product!: string | null;

  @Column('enum', { enum: SERVICE_TYPES, nullable: true })
  serviceType!: ServiceType | null;

  @Column('double precision')
  tempC!: number;

  /** The limits that the reading was judged against; they never change. */
  @Column('double precision', { nullable: true })
  minC!: number | null;

  @Column('double precision', { nullable: true })
  maxC!: number | null;

  @Column('enum', { enum: READING_STATUSES })
  status!: ReadingStatus;

  @InstantColumn()
  takenAt!: string;

  @Column('text', { nullable: true })
  comment!: string | null;

  @Column('text')
  userId!: string;
}
