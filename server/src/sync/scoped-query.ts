import type { Type } from '@nestjs/common';
import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { Establishment } from '../establishments/entities/establishment.entity';

export function getScopeColumn(entity: Type): string {
  return entity === Establishment ? 'id' : 'establishmentId';
}

/** Starts a query, aliased `row`, that is restricted to one establishment. */
export function createScopedQuery<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: Type<Row>,
  establishmentId: string,
): SelectQueryBuilder<Row> {
  return manager
    .createQueryBuilder(entity, 'row')
    .where(`row.${getScopeColumn(entity)} = :establishmentId`, { establishmentId });
}
