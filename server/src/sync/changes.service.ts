import { addMinutesToInstant } from '@domain/businessDay';
import { TABLES, type TableName } from '@domain/tables';
import { Injectable } from '@nestjs/common';
import { DataSource, IsNull, LessThan, Or, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { buildSelectList } from '../database/bulk-read';
import { User } from '../users/entities/user.entity';
import { ChangesDto, type PullResponseDto } from './dto/pull.dto';
import { Restore } from './entities/restore.entity';
import { getScopeColumn } from './scoped-query';
import { SYNCED_ENTITIES } from './synced-entities';

const PAGE_ROW_COUNT = 5000;

interface PageBounds {
  establishmentId: string;
  since: number;
  cursor: number;
}

interface TableExtent {
  table: TableName;
  rowCount: number;
  lastRevision: number;
}

/** Finds, from the revision indexes alone, which tables hold the next PAGE_ROW_COUNT changes. */
function findPageExtents(
  manager: EntityManager,
  establishmentId: string,
  since: number,
): Promise<TableExtent[]> {
  const selections = TABLES.map(
    table => `(SELECT '${table}' AS "table", revision
      FROM "${manager.dataSource.getMetadata(SYNCED_ENTITIES[table]).tableName}"
      WHERE "${getScopeColumn(SYNCED_ENTITIES[table])}" = $1 AND revision > $2 ORDER BY revision LIMIT $3)`,
  );
  return manager.query(
    `SELECT "table", count(*)::int AS "rowCount", max(revision)::float8 AS "lastRevision"
     FROM (${selections.join(' UNION ALL ')} ORDER BY revision LIMIT $3) AS page GROUP BY "table"`,
    [establishmentId, since, PAGE_ROW_COUNT],
  );
}

function readChangedRows(
  manager: EntityManager,
  table: TableName,
  { establishmentId, since, cursor }: PageBounds,
): Promise<object[]> {
  const entity = SYNCED_ENTITIES[table];
  const metadata = manager.dataSource.getMetadata(entity);
  // Sorting in the subquery lets PostgreSQL format each row while Node parses the previous ones.
  return manager.query(
    `SELECT ${buildSelectList(metadata)} FROM (
       SELECT * FROM "${metadata.tableName}"
       WHERE "${getScopeColumn(entity)}" = $1 AND revision > $2 AND revision <= $3 ORDER BY revision
     ) AS source ORDER BY source.revision`,
    [establishmentId, since, cursor],
  );
}

@Injectable()
export class ChangesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async pullChanges(user: User, since: number): Promise<PullResponseDto> {
    const page = await this.dataSource.transaction('REPEATABLE READ', manager =>
      this.readPage(manager, user.establishmentId, since),
    );
    if (user.role !== 'manager') {
      page.changes.establishments = page.changes.establishments.map(establishment => ({
        ...establishment,
        inviteCode: null,
      }));
      page.changes.users = page.changes.users.map(member =>
        member.id === user.id ? member : { ...member, email: null },
      );
    }
    await this.recordSyncTime(user);
    return { ...page, serverTime: this.clock.getNow() };
  }

  private async readPage(manager: EntityManager, establishmentId: string, since: number) {
    const extents = await findPageExtents(manager, establishmentId, since);
    const cursor = Math.max(since, ...extents.map(extent => extent.lastRevision));

    const bounds = { establishmentId, since, cursor };
    const changedTables = extents.map(extent => extent.table);
    const tableEntries = await Promise.all(
      TABLES.map(async (table): Promise<[TableName, object[]]> => [
        table,
        changedTables.includes(table) ? await readChangedRows(manager, table, bounds) : [],
      ]),
    );

    const rowCount = extents.reduce((sum, extent) => sum + extent.rowCount, 0);
    const [lastRestore] = await manager.find(Restore, { order: { restoredAt: 'DESC' }, take: 1 });
    return {
      changes: Object.assign(new ChangesDto(), Object.fromEntries(tableEntries)),
      cursor,
      hasMore: rowCount === PAGE_ROW_COUNT,
      restoreId: lastRestore?.id ?? null,
    };
  }

  /** Updates lastSyncAt at most once a minute, so most pulls write nothing. */
  private async recordSyncTime(user: User): Promise<void> {
    const now = this.clock.getNow();
    await this.dataSource.manager.update(
      User,
      { id: user.id, lastSyncAt: Or(IsNull(), LessThan(addMinutesToInstant(now, -1))) },
      { lastSyncAt: now },
    );
  }
}
