import { Column, Entity } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';
import { MealServiceDto, RoundDto } from '../dto/calendar-entry.dto';

@Entity('calendars')
export class Calendar extends EstablishmentRow {
  @InstantColumn()
  effectiveFrom!: string;

  @Column('jsonb')
  mealServices!: MealServiceDto[];

  @Column('jsonb')
  rounds!: RoundDto[];
}
