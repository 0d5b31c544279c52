import { test as base, expect } from '@playwright/test';
import { TemporaryServer } from '../../dev/DevServer';
import { TestEnvironment } from './TestEnvironment';

export const test = base.extend<{ environment: TestEnvironment }, { server: TemporaryServer }>({
  server: [
    async ({ browserName }, provide) => {
      const server = await TemporaryServer.startServer(browserName);
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async environment({ browser, server }, provide) {
    const environment = new TestEnvironment(browser, server);
    await environment.resetClock();
    await provide(environment);
    await environment.closePhones();
    expect(environment.phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
  },
});

export { expect };
