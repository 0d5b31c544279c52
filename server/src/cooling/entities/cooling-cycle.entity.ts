import { COOLING_STATUSES, type CoolingStatus } from '@domain/enums';
import { Check, Column, Entity, Index } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('cooling_cycles')
@References('User', 'userId')
@References('User', 'endedBy')
@Check('"endAt" >= "startAt"')
@Check('("endAt" IS NULL) = ("endTempC" IS NULL)')
@Index(['startAt'], { where: `status = 'running' AND "deletedAt" IS NULL` })
export class CoolingCycle extends EstablishmentRow {
  @Column('text')
  product!: string;

  @Column('double precision')
  startTempC!: number;

  @InstantColumn()
  startAt!: string;

  @Column('double precision', { nullable: true })
  endTempC!: number | null;

  @InstantColumn({ nullable: true })
  endAt!: string | null;

  @Column('text', { nullable: true })
  endedBy!: string | null;

  /** When the end was entered, which differs from endAt for a late entry. */
  @InstantColumn({ nullable: true })
  endEnteredAt!: string | null;

  @Column('enum', { enum: COOLING_STATUSES })
  status!: CoolingStatus;

  @Column('text')
  userId!: string;
}
