import { InstantColumn, RevisionColumn } from '../../database/columns';

export abstract class SyncedRow {
  abstract id: string;

  /** Strictly increasing within an establishment; the cursor of GET /sync. */
  @RevisionColumn()
  revision!: number;

  @InstantColumn()
  createdAt!: string;

  /** createdAt of the winning operation; null while only the server has written the row. */
  @InstantColumn({ nullable: true })
  updatedAt!: string | null;

  @InstantColumn({ nullable: true })
  editedAt!: string | null;

  @InstantColumn({ nullable: true })
  deletedAt!: string | null;
}
