import { OIL_LOG_TYPES, OIL_VISUALS, type OilLogType, type OilVisual } from '@domain/enums';
import { Check, Column, Entity, Index } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('oil_logs')
@References('Equipment', 'fryerId')
@References('User', 'userId')
@Check('"polarPct" BETWEEN 0 AND 40')
@Check('"tempC" BETWEEN -40 AND 300')
@Index(['establishmentId', 'loggedAt'])
export class OilLog extends EstablishmentRow {
  @Column('text')
  fryerId!: string;

  @Column('enum', { enum: OIL_LOG_TYPES })
  type!: OilLogType;

  @Column('double precision', { nullable: true })
  polarPct!: number | null;

  /** Required on a check. On a change it describes the old oil. */
  @Column('enum', { enum: OIL_VISUALS, nullable: true })
  visual!: OilVisual | null;

  @Column('double precision', { nullable: true })
  tempC!: number | null;

  /** The fryer's limit when the entry was made. */
  @Column('double precision', { nullable: true })
  maxC!: number | null;

  @Column('boolean')
  isFiltered!: boolean;

  @Column('boolean')
  isToppedUp!: boolean;

  /** True on a check that was saved together with a change. */
  @Column('boolean')
  isOilChanged!: boolean;

  @Column('double precision', { nullable: true })
  volumeLitres!: number | null;

  @Column('text', { nullable: true })
  comment!: string | null;

  @InstantColumn()
  loggedAt!: string;

  @Column('text')
  userId!: string;
}
