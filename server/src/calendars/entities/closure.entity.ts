import { Check, Column, Entity } from 'typeorm';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('closures')
@References('Equipment', 'equipmentId')
@References('User', 'userId')
@Check('"endDate" >= "startDate"')
export class Closure extends EstablishmentRow {
  /** null closes the whole establishment. */
  @Column('text', { nullable: true })
  equipmentId!: string | null;

  @Column('date')
  startDate!: string;

  /** Inclusive; null means until further notice. */
  @Column('date', { nullable: true })
  endDate!: string | null;

  @Column('text', { nullable: true })
  reason!: string | null;

  @Column('text')
  userId!: string;
}
