/** Keeps the last version of each row, because a batch can write one row several times. */
export function listLastVersions<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map(row => [row.id, row])).values()];
}
