import type { EntityMetadata } from 'typeorm';

type ColumnMetadata = EntityMetadata['columns'][number];

function buildExpression({ type, databaseName }: ColumnMetadata): string {
  const name = `"${databaseName}"`;
  switch (type) {
    case 'timestamptz':
      return `to_char(${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    case 'date':
      return `${name}::text`;
    case 'bigint':
      return `${name}::float8`;
    default:
      return name;
  }
}

/**
 * Returns a SELECT list whose raw rows hold the same values as entities. It avoids hydration and
 * the round trip of each instant through a Date, which dominate a large read.
 */
export function buildSelectList(metadata: EntityMetadata): string {
  return metadata.columns
    .filter(column => column.isSelect)
    .map(column => `${buildExpression(column)} AS "${column.propertyName}"`)
    .join(', ');
}
