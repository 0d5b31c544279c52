import { EQUIPMENT_KINDS, type EquipmentKind } from '@domain/enums';
import { Check, Column, Entity } from 'typeorm';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';
import { ActivePeriodDto } from '../dto/active-period.dto';

@Entity('equipment')
@Check('"minC" <= "maxC"')
export class Equipment extends EstablishmentRow {
  @Column('text')
  name!: string;

  @Column('enum', { enum: EQUIPMENT_KINDS })
  kind!: EquipmentKind;

  @Column('double precision', { nullable: true })
  minC!: number | null;

  @Column('double precision', { nullable: true })
  maxC!: number | null;

  @Column('boolean')
  active!: boolean;

  /** Position in the temperature round. */
  @Column('integer')
  sortOrder!: number;

  /** The history of `active`, which determines the past rounds that expected this equipment. */
  @Column('jsonb')
  activePeriods!: ActivePeriodDto[];
}
