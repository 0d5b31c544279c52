import { randomUUID } from 'node:crypto';
import type { Instant } from '@domain/businessDay';
import type { AuditAction } from '@domain/enums';
import type { WritableTable } from '@domain/tables';
import type { Type } from '@nestjs/common';
import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { insertRows, upsertRows } from '../database/bulk-write';
import { Establishment } from '../establishments/entities/establishment.entity';
import { publishChange } from '../events/change-channel';
import { AuditEntry } from './entities/audit-entry.entity';
import type { EstablishmentRow } from './entities/establishment-row.entity';
import type { SyncedRow } from './entities/synced-row.entity';
import { listLastVersions } from './last-versions';
import { createScopedQuery } from './scoped-query';
import type { RowChange } from './table-handler';

type AuditFields = Omit<AuditEntry, 'establishmentId' | 'revision' | 'receivedAt'>;

const PULLED_AUDIT_ACTIONS: AuditAction[] = ['edit', 'delete', 'withdraw'];

/** Audit entries are permanent and readable by staff, so they omit inviteCode and email. */
function createSnapshot(row: {
  revision?: unknown;
  inviteCode?: unknown;
  email?: unknown;
}): object {
  const { revision, inviteCode, email, ...snapshot } = row;
  return snapshot;
}

/** The writes of one establishment, made while holding its row lock. */
export class WriteTransaction {
  /** Users whose event streams end when the transaction commits. */
  readonly revokedUserIds: string[] = [];
  private readonly auditEntries: AuditEntry[] = [];
  private lastRevision: number;

  constructor(
    readonly manager: EntityManager,
    public establishment: Establishment,
    private readonly initialRevision: number,
    readonly now: Instant,
  ) {
    this.lastRevision = initialRevision;
  }

  /** Starts a query on the establishment's rows, aliased `row`. */
  createQuery<Row extends ObjectLiteral>(entity: Type<Row>): SelectQueryBuilder<Row> {
    return createScopedQuery(this.manager, entity, this.establishment.id);
  }

  /** Returns the establishment's rows by id, deleted ones included. */
  async findRows<Row extends { id: string }>(
    entity: Type<Row>,
    ids: (string | null | undefined)[],
  ): Promise<Map<string, Row>> {
    const distinctIds = [...new Set(ids)].filter(id => typeof id === 'string');
    if (distinctIds.length === 0) {
      return new Map();
    }
    const rows = await this.createQuery(entity)
      .andWhere('row.id = ANY(:ids)', { ids: distinctIds })
      .getMany();
    return new Map(rows.map(row => [row.id, row]));
  }

  /** Returns the sync columns of a row that the server generates. */
  createRowMetadata(id: string): EstablishmentRow {
    return {
      id,
      establishmentId: this.establishment.id,
      revision: 0,
      createdAt: this.now,
      updatedAt: null,
      editedAt: null,
      deletedAt: null,
    };
  }

  /** Stores the last version of each row under a new revision, without an audit entry. */
  async saveRows<Row extends SyncedRow>(entity: Type<Row>, rows: Row[]): Promise<void> {
    await upsertRows(
      this.manager,
      entity,
      listLastVersions(rows).map(row => ({ ...row, revision: this.allocateRevision() })),
    );
  }

  /** Stores and audits changes that no operation carries. userId is null when the server decides them. */
  async saveChanges<Row extends SyncedRow>(
    target: { table: WritableTable; entity: Type<Row> },
    action: AuditAction,
    changes: RowChange<Row>[],
    userId: string | null = null,
  ): Promise<void> {
    await this.saveRows(
      target.entity,
      changes.map(change => change.after),
    );
    for (const { before, after } of changes) {
      this.addAuditEntry({
        id: randomUUID(),
        recordType: target.table,
        recordId: after.id,
        action,
        isSuperseded: false,
        userId,
        at: this.now,
        reason: null,
        before: before ?? null,
        after,
      });
    }
  }

  addAuditEntry(fields: AuditFields): void {
    const isPulled = PULLED_AUDIT_ACTIONS.includes(fields.action);
    this.auditEntries.push({
      establishmentId: this.establishment.id,
      revision: isPulled ? this.allocateRevision() : null,
      receivedAt: this.now,
      ...fields,
      before: fields.before && createSnapshot(fields.before),
      after: createSnapshot(fields.after),
    });
  }

  /** Stores the audit entries and the last revision, and queues the change event for the commit. */
  async flushChanges(): Promise<void> {
    await insertRows(this.manager, AuditEntry, this.auditEntries);
    if (this.lastRevision !== this.initialRevision) {
      await this.manager.update(Establishment, this.establishment.id, {
        lastRevision: this.lastRevision,
      });
      await publishChange(this.manager, {
        establishmentId: this.establishment.id,
        revokedUserIds: [...new Set(this.revokedUserIds)],
      });
    }
  }

  private allocateRevision(): number {
    this.lastRevision = Math.max(this.lastRevision, Date.parse(this.now) * 1000) + 1;
    return this.lastRevision;
  }
}
