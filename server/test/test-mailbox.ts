import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function decodeQuotedPrintable(source: string) {
  return decodeURIComponent(source.replace(/=\r\n/g, '').replace(/%/g, '%25').replace(/=/g, '%'));
}

/** Parses a single-part quoted-printable message. Folded header lines are joined. */
function parseMessage(source: string) {
  const bodyIndex = source.indexOf('\r\n\r\n');
  return {
    headerLines: source
      .slice(0, bodyIndex)
      .split(/\r\n(?!\s)/)
      .map(decodeHeaderLine),
    html: decodeQuotedPrintable(source.slice(bodyIndex)),
  };
}

function decodeHeaderLine(line: string) {
  return line.replace(/=\?UTF-8\?Q\?(.*?)\?=\s*/g, (_match, word) =>
    decodeQuotedPrintable(word.replace(/_/g, ' ')),
  );
}

/** An SMTP server on a loopback port that records what it receives. */
export class TestMailbox {
  /** Runs before each greeting. A test replaces it to delay or refuse connections. */
  acceptConnection = async () => {};
  readonly refusedAddresses = new Set<string | null>();
  url!: string;
  private readonly messages: { to: string; headerLines: string[]; html: string }[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => this.acceptConnection().then(() => callback(), callback),
    onRcptTo: ({ address }, _session, callback) =>
      callback(this.refusedAddresses.has(address) ? new Error(`<${address}> is unknown`) : null),
    onData: async (stream, { envelope }, callback) => {
      const message = parseMessage(await text(stream));
      this.messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, ...message })));
      callback();
    },
  });

  async startListening() {
    const listener = this.smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stopListening() {
    return new Promise<void>(resolve => this.smtpServer.close(resolve));
  }

  listMessages(address: string | null) {
    return this.messages.filter(message => message.to === address);
  }
}
