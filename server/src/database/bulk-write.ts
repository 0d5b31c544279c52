import type { Type } from '@nestjs/common';
import type { EntityManager, EntityMetadata } from 'typeorm';

// Passing the rows as one JSON parameter takes half the time of Repository.upsert.

/** Columns with `select: false` are server bookkeeping that a row write leaves unchanged. */
function listColumnNames(metadata: EntityMetadata): string[] {
  return metadata.columns
    .filter(column => column.isSelect)
    .map(column => `"${column.databaseName}"`);
}

function buildInsertStatement(metadata: EntityMetadata): string {
  const columns = listColumnNames(metadata).join(', ');
  return `INSERT INTO "${metadata.tableName}" (${columns})
    SELECT ${columns} FROM json_populate_recordset(null::"${metadata.tableName}", $1)`;
}

export async function insertRows<Row>(
  manager: EntityManager,
  entity: Type<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length > 0) {
    await manager.query(buildInsertStatement(manager.dataSource.getMetadata(entity)), [
      JSON.stringify(rows),
    ]);
  }
}

/** Inserts or replaces rows, whose primary keys must be distinct. */
export async function upsertRows<Row>(
  manager: EntityManager,
  entity: Type<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const metadata = manager.dataSource.getMetadata(entity);
  const primaryKey = metadata.primaryColumns.map(column => `"${column.databaseName}"`).join(', ');
  const assignments = listColumnNames(metadata)
    .map(name => `${name} = EXCLUDED.${name}`)
    .join(', ');
  await manager.query(
    `${buildInsertStatement(metadata)} ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments}`,
    [JSON.stringify(rows)],
  );
}
