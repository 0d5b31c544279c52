import { randomUUID } from 'node:crypto';
import axios from 'axios';
import chunk from 'lodash/chunk';
import { MAX_BATCH_OPERATION_COUNT } from '../domain/limits';
import type { TableName, WritableTable } from '../domain/tables';
import { HttpClient } from '../services/api/HttpClient';
import { SessionClient } from '../services/api/SessionClient';
import type { PullPage, Row, RowLists, Schemas, Session } from '../services/api/types';

export interface SeedOperation {
  table: WritableTable;
  payload: { id: string; [field: string]: unknown };
  createdAt: string;
}

const NULL_KEYCHAIN = {
  readSecret: async () => null,
  writeSecret: async () => undefined,
  deleteSecret: async () => undefined,
};

/** Calls the real API from Node as one user, for the demo seed, the end-to-end tests and the benchmark. */
export class ApiClient extends SessionClient {
  static async signUp(apiUrl: string, account: Schemas['SignUpDto']): Promise<ApiClient> {
    const http = new HttpClient(apiUrl, axios.getAdapter('fetch'));
    const session = await http.sendRequest<Session>({
      method: 'POST',
      url: '/auth/signup',
      data: account,
    });
    return new ApiClient(http, NULL_KEYCHAIN, session, () => undefined);
  }

  /** Throws if the server rejects an operation. */
  async pushOperations(operations: SeedOperation[]): Promise<void> {
    for (const batch of chunk(operations, MAX_BATCH_OPERATION_COUNT)) {
      const ops = batch.map(({ table, payload, createdAt }) => ({
        id: randomUUID(),
        table,
        payload,
        createdAt,
      }));
      const { results } = await this.sendRequest<Schemas['PushResponseDto']>({
        method: 'POST',
        url: '/ops',
        data: { ops },
      });
      const rejectedIndex = results.findIndex(result => result.status === 'rejected');
      if (rejectedIndex >= 0) {
        throw new Error(
          `POST /ops rejected ${JSON.stringify(ops[rejectedIndex])}: ${results[rejectedIndex]?.message}`,
        );
      }
    }
  }

  async uploadPhoto(photoKey: string, jpeg: Buffer): Promise<void> {
    const data = new FormData();
    data.append('photoKey', photoKey);
    data.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
    await this.sendRequest({ method: 'POST', url: '/media', data });
  }

  async pullRows<Table extends TableName>(table: Table, since = 0): Promise<Row<Table>[]> {
    const page = await this.sendRequest<PullPage>({ url: '/sync', params: { since } });
    const changes: RowLists = page.changes;
    const rows: Row<Table>[] = changes[table];
    return page.hasMore ? rows.concat(await this.pullRows(table, page.cursor)) : rows;
  }
}
