import { randomUUID } from 'node:crypto';
import type { Browser } from '@playwright/test';
import { ApiClient } from '../../dev/ApiClient';
import { seedKitchen, type KitchenOptions } from '../../dev/demo/seedKitchen';
import type { DevServer } from '../../dev/DevServer';
import { TEST_PASSWORD } from '../../dev/testLogins';
import type { Role } from '../../domain/enums';
import type { WritableTable } from '../../domain/tables';
import { TEST_NOW } from '../../test-utils/factories/establishment';
import { Phone } from './Phone';

const TEAM_CREATED_AT = '2026-09-01T08:00:00.000Z';

/** The real server and the phones of one test, which share one clock. */
export class TestEnvironment {
  readonly phones: Phone[] = [];
  private clockOffsetMs = 0;

  constructor(
    private readonly browser: Browser,
    readonly server: DevServer,
  ) {}

  resetClock() {
    return this.setNow(TEST_NOW);
  }

  getNow() {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  /** Moves the server and every phone to now. Time keeps running from there. */
  async setNow(now: string) {
    this.clockOffsetMs = Date.parse(now) - Date.now();
    await Promise.all(this.phones.map(phone => phone.setClockOffset(this.clockOffsetMs)));
    await this.server.setNow(this.getNow());
    await Promise.all(this.phones.map(phone => phone.enterForeground()));
  }

  signUp(fields: { displayName: string; establishmentName?: string; inviteCode?: string }) {
    return ApiClient.signUp(this.server.url, {
      email: `${randomUUID().slice(0, 8)}@impec.test`,
      password: TEST_PASSWORD,
      ...fields,
    });
  }

  /** Creates an empty establishment, four months old, with Camille (manager) and Yanis (staff). */
  async createTeam() {
    await this.server.setNow(TEAM_CREATED_AT);
    const manager = await this.signUp({ displayName: 'Camille', establishmentName: 'Le Comptoir' });
    const inviteCode = (await manager.pullRows('establishments'))[0]?.inviteCode ?? undefined;
    const staff = await this.signUp({ displayName: 'Yanis', inviteCode });
    await this.server.setNow(this.getNow());
    return { manager, staff, inviteCode };
  }

  setRole(manager: ApiClient, member: ApiClient, role: Role) {
    return manager.pushOperations([
      { table: 'users', payload: { ...member.session.user, role }, createdAt: this.getNow() },
    ]);
  }

  /** Opens the app in a new browser context, signed in as client when one is given. */
  async openPhone(client?: ApiClient) {
    const phone = await Phone.openApp(
      await this.browser.newContext(),
      this.server.url,
      this.clockOffsetMs,
    );
    this.phones.push(phone);
    if (client?.session.user.email) {
      await phone.signIn(client.session.user.email);
    }
    return phone;
  }

  /** Seeds the demo kitchen up to a Friday at 11:40 in Paris, and opens its manager's phone. */
  async openDemoKitchen(options: Partial<KitchenOptions>) {
    await this.setNow('2027-01-08T10:40:00.000Z');
    const { manager } = await seedKitchen(this.server, this.getNow(), {
      emailPrefix: `${randomUUID().slice(0, 8)}.`,
      ...options,
    });
    return this.openPhone(manager);
  }

  async closePhones() {
    await Promise.all(this.phones.map(phone => phone.page.context().close()));
  }
}

/** Pushes rows built by the factories, each dated at its createdAt. */
export function pushRows(
  client: ApiClient,
  table: WritableTable,
  rows: { id: string; createdAt: string }[],
) {
  return client.pushOperations(
    rows.map(row => ({ table, payload: row, createdAt: row.createdAt })),
  );
}
