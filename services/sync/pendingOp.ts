import type { Instant } from '../../domain/businessDay';
import type { AuditAction } from '../../domain/enums';
import type { TableName, WritableTable } from '../../domain/tables';
import type { ErrorCode, Row } from '../api/types';

export interface RowChange<Table extends TableName = WritableTable> {
  table: Table;
  action: Exclude<AuditAction, 'withdraw'>;
  /** The whole row after the change. */
  payload: Row<Table>;
  before: Row<Table> | null;
  editReason: string | null;
}

export interface PendingOp<Table extends TableName = WritableTable> extends RowChange<Table> {
  id: string;
  sequence: number;
  createdAt: Instant;
  /** The number of times that the server refused it. */
  attempts: number;
  /** Set when the server refused it. A failed operation waits for its author to retry or discard it. */
  errorCode: ErrorCode | null;
  /** Set when the server had acknowledged it before being restored from a backup. */
  isResent?: boolean;
}

export function buildCreation<Table extends WritableTable>(
  table: Table,
  row: Row<Table>,
): RowChange<Table> {
  return { table, action: 'create', payload: row, before: null, editReason: null };
}

export function buildEdit<Table extends WritableTable>(
  table: Table,
  before: Row<Table>,
  fields: Partial<Row<Table>>,
  editReason: string | null = null,
): RowChange<Table> {
  return { table, action: 'edit', payload: { ...before, ...fields }, before, editReason };
}

/** A transition is a state change that is not an edit, such as ending a cycle or closing an anomaly. */
export function buildTransition<Table extends WritableTable>(
  table: Table,
  before: Row<Table>,
  fields: Partial<Row<Table>>,
): RowChange<Table> {
  return { ...buildEdit(table, before, fields), action: 'transition' };
}

export function buildDeletion<Table extends WritableTable>(
  table: Table,
  before: Row<Table>,
  editReason: string | null = null,
): RowChange<Table> {
  return { table, action: 'delete', payload: before, before, editReason };
}

export function listTableOperations<Table extends TableName>(
  queue: PendingOp<TableName>[],
  table: Table,
): PendingOp<Table>[] {
  return queue.filter((operation): operation is PendingOp<Table> => operation.table === table);
}
