import mapValues from 'lodash/mapValues';
import type { WritableTable } from '../../domain/tables';
import type { Row, Schemas, User } from '../../services/api/types';
import { getSourceAnomaly } from '../../services/selectors/sourceAnomaly';
import type { InMemoryServer } from './InMemoryServer';
import type { Routes } from './routes';

interface Operation extends Omit<Schemas['OperationDto'], 'payload'> {
  payload: Row<WritableTable> & { editReason: string | null };
}

function applyOperation(
  server: InMemoryServer,
  user: User,
  { id, table, payload, createdAt }: Operation,
): Schemas['OperationResultDto'] {
  const { editReason, ...row } = payload;
  const before = server.findRow(table, row.id);
  const isSuperseded = createdAt < (before?.updatedAt ?? '');
  if (!isSuperseded) {
    server.putRow(table, row);
    server.openAnomaly(getSourceAnomaly(table, row, server.rows), user.id);
  }
  if (before && (row.deletedAt || row.editedAt === createdAt)) {
    const action = row.deletedAt ? 'delete' : 'edit';
    server.putRow('auditEntries', {
      id,
      establishmentId: user.establishmentId,
      revision: 0,
      recordType: table,
      recordId: row.id,
      action,
      isSuperseded,
      userId: user.id,
      at: createdAt,
      receivedAt: server.getNow(),
      reason: editReason,
      before,
      after: row,
    });
  }
  return { id, status: isSuperseded ? 'superseded' : 'applied' };
}

export const syncRoutes: Routes = {
  'POST /ops': ({ server, getUser, getBody }) => ({
    results: getBody<{ ops: Operation[] }>().ops.map(operation =>
      applyOperation(server, getUser(), operation),
    ),
  }),
  'GET /sync': ({ server, getUser, query }) => {
    const isManager = getUser().role === 'manager';
    const establishments = server.rows.establishments.map(row =>
      isManager ? row : { ...row, inviteCode: null },
    );
    const changes = mapValues({ ...server.rows, establishments }, rows =>
      rows.filter(row => row.revision > Number(query.since)),
    );
    return {
      changes,
      cursor: server.lastRevision,
      hasMore: false,
      serverTime: server.getNow(),
      restoreId: null,
    };
  },
};
