import { AxiosError, type AxiosAdapter } from 'axios';
import type { AnomalyDraft } from '../../domain/anomaly';
import type { Instant } from '../../domain/businessDay';
import { TABLES, type TableName } from '../../domain/tables';
import type { Row, RowLists, User } from '../../services/api/types';
import { createEmptyRows, mergeRows } from '../../services/storage/rows';
import { authRoutes, getFixedToken } from './authRoutes';
import { mediaRoutes } from './mediaRoutes';
import { RouteError, type Routes } from './routes';
import { syncRoutes } from './syncRoutes';
import { TemporaryDirectory } from './TemporaryDirectory';

const PHOTO_KEY_PATTERN = /(?<=^\/media\/).+/;

/** A stand-in for the API that holds one establishment. Permissions are tested on the real server. */
export class InMemoryServer {
  readonly rows: RowLists = createEmptyRows();
  /** A test can add or replace a route. */
  readonly routes: Routes = { ...authRoutes, ...mediaRoutes, ...syncRoutes };
  /** One file per photo, named after its photoKey. */
  readonly mediaDirectory = new TemporaryDirectory();
  lastRevision = 0;

  constructor(readonly getNow: () => Instant) {}

  readonly httpAdapter: AxiosAdapter = async config => {
    const response = { config, headers: {}, statusText: '' };
    try {
      const path = config.url?.replace(PHOTO_KEY_PATTERN, ':photoKey');
      const handleRequest = this.routes[`${config.method?.toUpperCase()} ${path}`];
      if (!handleRequest) {
        throw new RouteError(404, 'NOT_FOUND');
      }
      const body = await handleRequest({
        server: this,
        getUser: () =>
          this.getUserByToken(String(config.headers.Authorization).replace('Bearer ', '')),
        getBody: () =>
          config.data instanceof FormData
            ? Object.fromEntries(config.data)
            : JSON.parse(config.data),
        query: { ...config.params, photoKey: config.url?.match(PHOTO_KEY_PATTERN)?.[0] },
      });
      // A label and its file arrive in either order.
      this.markUploadedLabels();
      return {
        ...response,
        status: 200,
        data: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      };
    } catch (error) {
      if (error instanceof RouteError) {
        throw new AxiosError(error.message, undefined, config, undefined, {
          ...response,
          status: error.status,
          data: { errorCode: error.errorCode },
        });
      }
      throw error;
    }
  };

  getUserByToken(token: string): User {
    const user = this.rows.users.find(candidate => getFixedToken(candidate) === token);
    if (!user?.active) {
      throw new RouteError(401, user ? 'ACCOUNT_DEACTIVATED' : 'UNAUTHORIZED');
    }
    return user;
  }

  findRow<Table extends TableName>(table: Table, id: string | null): Row<Table> | undefined {
    return this.rows[table].find(row => row.id === id);
  }

  /** Stores row under a new revision. */
  putRow<Table extends TableName>(table: Table, row: Row<Table>): void {
    const rows: RowLists<Table> = this.rows;
    rows[table] = mergeRows(rows[table], [{ ...row, revision: ++this.lastRevision }]);
  }

  putRows(rows: Partial<RowLists>): void {
    TABLES.forEach(table => rows[table]?.forEach(row => this.putRow(table, row)));
  }

  createRowMetadata(id: string) {
    return {
      id,
      establishmentId: 'establishment',
      revision: 0,
      createdAt: this.getNow(),
      updatedAt: null,
      editedAt: null,
      deletedAt: null,
    };
  }

  private markUploadedLabels(): void {
    this.rows.labelPhotos
      .filter(
        label => label.uploadState !== 'uploaded' && this.mediaDirectory.hasFile(label.photoKey),
      )
      .forEach(label => this.putRow('labelPhotos', { ...label, uploadState: 'uploaded' }));
  }

  /** Creates the anomaly of draft unless it exists. */
  openAnomaly(draft: AnomalyDraft | null, userId: string | null): void {
    if (draft && !this.findRow('anomalies', draft.id)) {
      this.putRow('anomalies', {
        ...this.createRowMetadata(draft.id),
        ...draft,
        userId,
        status: 'open',
        closedAt: null,
        closedBy: null,
      });
    }
  }
}
