import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** The one stable address that instances need. New connections go to targetUrl. */
export class DatabaseProxy {
  private readonly server = createServer({ noDelay: true }, socket => {
    const { hostname, port } = new URL(this.targetUrl);
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(socket, upstream, socket, () => socket.destroy());
  });

  constructor(public targetUrl: string) {}

  /** Returns the DATABASE_URL of the proxy. */
  async startProxy() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  stopProxy() {
    this.server.close();
  }
}
