import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { waitUntil } from '../wait-until';

const JWT_SECRET = randomUUID();

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A process of the production build in RELEASE_DIRECTORY. */
export class ReleaseInstance {
  url!: string;
  log = '';
  private child?: ChildProcessWithoutNullStreams;
  private exit?: Promise<unknown>;

  async startProcess(databaseUrl: string) {
    const port = await findFreePort();
    this.url = `http://127.0.0.1:${port}`;
    this.child = spawn(process.execPath, ['dist/server/src/main.js'], {
      cwd: process.env.RELEASE_DIRECTORY,
      env: { DATABASE_URL: databaseUrl, JWT_SECRET, PORT: String(port) },
    });
    this.exit = once(this.child, 'close');
    this.child.stdout.on('data', text => (this.log += text));
    this.child.stderr.on('data', text => (this.log += text));
    await waitUntil(async () => this.child?.exitCode !== null || (await this.isHealthy()));
    if (this.child.exitCode !== null) {
      throw new Error(`The instance exited with code ${this.child.exitCode}:\n${this.log}`);
    }
  }

  isHealthy() {
    return fetch(`${this.url}/health`, { method: 'HEAD' }).then(
      response => response.ok,
      () => false,
    );
  }

  /** Resolves once the process has exited. */
  async stopProcess(signal: NodeJS.Signals) {
    this.child?.kill(signal);
    await this.exit;
  }
}
