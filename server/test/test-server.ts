import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import request from 'supertest';
import { DataSource } from 'typeorm';
import type { AdjustableClock } from '../dev/adjustable-clock';
import { createDevApp } from '../dev/create-dev-app';
import { Clock } from '../src/common/clock';
import type { Environment } from '../src/config/environment';
import { TestClient } from './test-client';

/** Friday 09:00 in Europe/Paris. */
export const TEST_NOW = '2027-01-08T08:00:00.000Z';
export const TEST_PASSWORD = 'test-password';

/** A server instance on a loopback port. Its scheduled jobs run only through runJobs. */
export class TestServer {
  app!: NestExpressApplication;
  url!: string;

  async startInstance(overrides: Partial<Environment> = {}) {
    this.app = await createDevApp({ LOG_LEVEL: 'error', SMTP_URL: undefined, ...overrides });
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    await this.http.post('/dev/jobs/stop');
    this.clock.setNow(TEST_NOW);
    return this;
  }

  get http() {
    return request(this.url);
  }

  get clock() {
    return this.app.get<AdjustableClock>(Clock);
  }

  get dataSource() {
    return this.app.get(DataSource);
  }

  async runJobs() {
    await this.http.post('/dev/jobs/run').expect(201);
  }

  async signUp(fields: object) {
    const response = await this.http
      .post('/auth/signup')
      .send({
        email: `${randomUUID()}@example.com`,
        password: TEST_PASSWORD,
        displayName: 'Camille',
        ...fields,
      })
      .expect(201);
    return new TestClient(this, response.body);
  }

  /** Creates an establishment with one manager and one staff member. */
  async createTeam(fields: object = {}) {
    const manager = await this.signUp({ establishmentName: 'Le Comptoir', ...fields });
    const [establishment] = await manager.pullRows('establishments');
    const staff = await this.signUp({ displayName: 'Yanis', inviteCode: establishment.inviteCode });
    return { manager, staff, establishment };
  }
}

/** Starts a server for the enclosing suite and resets its clock around each test. */
export function setUpTestServer(overrides: Partial<Environment> = {}) {
  const server = new TestServer();
  beforeAll(() => server.startInstance(overrides));
  beforeEach(() => server.clock.setNow(TEST_NOW));
  afterEach(() => server.clock.setNow(TEST_NOW));
  afterAll(() => server.app.close());
  return server;
}
