import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn, RevisionColumn } from '../../database/columns';

/** The progress of missed-task detection in one establishment. Phones do not pull it. */
@Entity('cleaning_checkpoints')
export class CleaningCheckpoint {
  @PrimaryColumn('uuid')
  @ForeignKey('Establishment')
  establishmentId!: string;

  /** Every miss with an earlier deadline is recorded. */
  @InstantColumn()
  nextCheckAt!: string;

  /** The greatest revision of the establishment, its calendars and closures that nextCheckAt reflects. */
  @RevisionColumn()
  scheduleRevision!: number;
}
