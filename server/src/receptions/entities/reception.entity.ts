import {
  RECEPTION_CATEGORIES,
  RECEPTION_DECISIONS,
  type ReceptionCategory,
  type ReceptionDecision,
} from '@domain/enums';
import { Check, Column, Entity } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';
import { ReceptionItemDto } from '../dto/reception-item.dto';

@Entity('receptions')
@References('Supplier', 'supplierId')
@References('User', 'userId')
@Check('"tempC" BETWEEN -40 AND 300')
export class Reception extends EstablishmentRow {
  @Column('text')
  supplierId!: string;

  @InstantColumn()
  receivedAt!: string;

  @Column('enum', { enum: RECEPTION_CATEGORIES })
  category!: ReceptionCategory;

  @Column('jsonb')
  items!: ReceptionItemDto[];

  @Column('double precision', { nullable: true })
  tempC!: number | null;

  /** The limit that tempC was judged against; null for dry goods. */
  @Column('double precision', { nullable: true })
  maxC!: number | null;

  @Column('boolean')
  packagingOk!: boolean;

  @Column('boolean')
  vehicleOk!: boolean;

  @Column('enum', { enum: RECEPTION_DECISIONS })
  decision!: ReceptionDecision;

  @Column('text', { nullable: true })
  reason!: string | null;

  @Column('text', { nullable: true })
  notePhotoKey!: string | null;

  @Column('text', { nullable: true })
  anomalyId!: string | null;

  @Column('text')
  userId!: string;
}
