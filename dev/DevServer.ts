import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../server/dev/databases';

/** Calls the /dev routes of a server started from its development entry. */
export class DevServer {
  constructor(readonly url: string) {}

  /** Omit now to return to the system time. */
  setNow(now?: string): Promise<void> {
    return this.postCommand('clock', { now });
  }

  runJobs(): Promise<void> {
    return this.postCommand('jobs/run');
  }

  stopJobs(): Promise<void> {
    return this.postCommand('jobs/stop');
  }

  startJobs(): Promise<void> {
    return this.postCommand('jobs/start');
  }

  private async postCommand(path: string, body = {}): Promise<void> {
    const response = await fetch(`${this.url}/dev/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/${path} returned status ${response.status}`);
    }
  }
}

/** A server process with its own port and database, and its jobs stopped. It needs `npm run build:dev`. */
export class TemporaryServer extends DevServer {
  private constructor(
    url: string,
    readonly databaseUrl: string,
    readonly serverProcess: ChildProcess,
  ) {
    super(url);
  }

  static async startServer(databaseSuffix: string): Promise<TemporaryServer> {
    const databaseUrl = getDatabaseUrl(`_${databaseSuffix}_${process.pid}`);
    await createDatabaseIfMissing(databaseUrl);
    const env = { ...process.env, DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error' };
    const serverProcess = spawn(process.execPath, ['server/dist-dev/server/dev/main.js'], {
      env,
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    const [url] = await once(serverProcess, 'message', { signal: AbortSignal.timeout(120_000) });
    const server = new TemporaryServer(url, databaseUrl, serverProcess);
    await server.stopJobs();
    return server;
  }

  async stopServer(): Promise<void> {
    this.serverProcess.kill();
    await once(this.serverProcess, 'exit');
    await dropDatabase(this.databaseUrl);
  }
}
