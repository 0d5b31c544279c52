import { Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../database/columns';

/** One row per restore from a backup. The latest id is the restoreId of GET /sync. */
@Entity('restores')
export class Restore {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @InstantColumn({ default: () => 'now()' })
  restoredAt!: string;
}
