import { CLEANING_FREQUENCIES, type CleaningFrequency } from '@domain/enums';
import { Column, Entity } from 'typeorm';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';
import { ScheduleVersionDto } from '../dto/schedule-version.dto';

@Entity('cleaning_tasks')
export class CleaningTask extends EstablishmentRow {
  @Column('text')
  zone!: string;

  @Column('text')
  name!: string;

  @Column('enum', { enum: CLEANING_FREQUENCIES })
  frequency!: CleaningFrequency;

  /** HH:mm; a per_service task uses the end of each meal service instead. */
  @Column('text')
  dueTime!: string;

  @Column('jsonb')
  weekdays!: number[];

  @Column('integer', { nullable: true })
  dayOfMonth!: number | null;

  @Column('text', { nullable: true })
  product!: string | null;

  @Column('text', { nullable: true })
  dose!: string | null;

  @Column('text', { nullable: true })
  contactTime!: string | null;

  @Column('text', { nullable: true })
  method!: string | null;

  @Column('boolean')
  active!: boolean;

  /** The history of the recurrence and of `active`, which determines the past occurrences. */
  @Column('jsonb')
  scheduleVersions!: ScheduleVersionDto[];
}
