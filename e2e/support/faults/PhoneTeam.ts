import { randomUUID } from 'node:crypto';
import { ApiClient } from '../../../dev/ApiClient';
import type { DevServer } from '../../../dev/DevServer';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { addMinutesToInstant } from '../../../domain/businessDay';
import { TEST_NOW } from '../../../test-utils/factories/establishment';
import { HeadlessPhone } from './HeadlessPhone';

function signUp(server: DevServer, fields: object) {
  const account = {
    email: `${randomUUID()}@impec.test`,
    password: TEST_PASSWORD,
    displayName: 'Camille',
  };
  return ApiClient.signUp(server.url, { ...account, ...fields });
}

/** A new establishment with three phones that have not started yet: the manager's, then two of staff. */
export class PhoneTeam {
  now = TEST_NOW;

  private constructor(
    private readonly server: DevServer,
    readonly phones: HeadlessPhone[],
  ) {}

  /** Also returns the manager's client, to write rows before the phones start. */
  static async createTeam(server: DevServer) {
    await server.setNow(TEST_NOW);
    const manager = await signUp(server, { establishmentName: 'Le Comptoir' });
    const [{ inviteCode }] = await manager.pullRows('establishments');
    const staff = await Promise.all([
      signUp(server, { inviteCode }),
      signUp(server, { inviteCode }),
    ]);
    const phones = [manager, ...staff].map(client => new HeadlessPhone(client, TEST_NOW));
    return { team: new PhoneTeam(server, phones), manager };
  }

  /** Moves every clock past the lifetime of an access token. */
  async expireTokens() {
    const minuteCount = 16;
    this.now = addMinutesToInstant(this.now, minuteCount);
    await this.server.setNow(this.now);
    this.phones.forEach(phone => phone.device.clock.advanceMinutes(minuteCount));
  }
}
