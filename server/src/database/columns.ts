import { Column, type ColumnOptions } from 'typeorm';

/** A timestamptz column that entities expose as an ISO string, the form used by domain/ and the API. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({
    ...options,
    type: 'timestamptz',
    transformer: {
      to: (instant: unknown) => instant,
      from: (date: Date | null) => date?.toISOString() ?? null,
    },
  });
}

/** A bigint column of microseconds since the epoch, which stay below Number.MAX_SAFE_INTEGER. */
export function RevisionColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({
    ...options,
    type: 'bigint',
    transformer: {
      to: (revision: unknown) => revision,
      from: (digits: string | null) => (digits === null ? null : Number(digits)),
    },
  });
}
