import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { SessionDto } from '../src/auth/dto/session.dto';
import type { TestServer } from './test-server';

/** Calls the API as one signed-in user. */
export class TestClient {
  constructor(
    private readonly server: TestServer,
    public session: SessionDto,
  ) {}

  get user() {
    return this.session.user;
  }

  get http() {
    return request.agent(this.server.url).auth(this.session.accessToken, { type: 'bearer' });
  }

  buildOperation(table: string, payload: object, createdAt = this.server.clock.getNow()) {
    return { id: randomUUID(), table, payload, createdAt };
  }

  async pushOperations(ops: unknown[]) {
    const body = await this.sendRequest(() => this.http.post('/ops').send({ ops }));
    return body.results;
  }

  /** Sends one operation and returns its result. */
  async pushRow(table: string, payload: object, createdAt?: string) {
    const [result] = await this.pushOperations([this.buildOperation(table, payload, createdAt)]);
    return result;
  }

  pullPage(since = 0) {
    return this.sendRequest(() => this.http.get('/sync').query({ since }));
  }

  async pullRows(table: string) {
    let page = await this.pullPage();
    const rows = page.changes[table];
    while (page.hasMore) {
      page = await this.pullPage(page.cursor);
      rows.push(...page.changes[table]);
    }
    return rows;
  }

  /** Renews the access token when a clock change has expired it. */
  private async sendRequest(createRequest: () => request.Test) {
    let response = await createRequest();
    if (response.status === 401) {
      this.session = (
        await this.server.http
          .post('/auth/refresh')
          .send({ refreshToken: this.session.refreshToken })
          .expect(200)
      ).body;
      response = await createRequest();
    }
    expect(response.status).toBe(200);
    return response.body;
  }
}
