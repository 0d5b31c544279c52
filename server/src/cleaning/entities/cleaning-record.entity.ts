import { CLEANING_STATUSES, type CleaningStatus } from '@domain/enums';
import { Column, Entity, Index } from 'typeorm';
import { InstantColumn } from '../../database/columns';
import { References } from '../../database/references';
import { EstablishmentRow } from '../../sync/entities/establishment-row.entity';

@Entity('cleaning_records')
@References('CleaningTask', 'taskId')
@References('User', 'userId')
@Index(['establishmentId', 'dueDate'], { where: "status = 'missed'" })
export class CleaningRecord extends EstablishmentRow {
  @Column('text')
  taskId!: string;

  /** The business date of the occurrence. */
  @Column('date')
  dueDate!: string;

  @Column('text', { nullable: true })
  mealServiceId!: string | null;

  @Column('text')
  taskName!: string;

  @Column('text')
  zone!: string;

  @InstantColumn()
  dueAt!: string;

  @Column('enum', { enum: CLEANING_STATUSES })
  status!: CleaningStatus;

  @InstantColumn({ nullable: true })
  doneAt!: string | null;

  @Column('text', { nullable: true })
  reason!: string | null;

  @Column('text', { nullable: true })
  comment!: string | null;

  @Column('text', { nullable: true })
  userId!: string | null;
}
