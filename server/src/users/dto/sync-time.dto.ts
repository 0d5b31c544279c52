export class SyncTimeDto {
  userId!: string;
  /** Accurate to one minute; null when the user has never synced. */
  lastSyncAt!: string | null;
}
