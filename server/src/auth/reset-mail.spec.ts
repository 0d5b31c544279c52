import { Logger } from '@nestjs/common';
import { requestReset } from '../../test/account-requests';
import type { TestClient } from '../../test/test-client';
import { TestMailbox } from '../../test/test-mailbox';
import { TestServer } from '../../test/test-server';

const mailbox = new TestMailbox();
const server = new TestServer();

beforeAll(async () => {
  await mailbox.startListening();
  await server.startInstance({ SMTP_URL: mailbox.url });
});

afterAll(async () => {
  await server.app.close();
  await mailbox.stopListening();
});

function requestMail(email: string | null) {
  return server.http.post('/auth/reset-mail').send({ email }).expect(200);
}

function getMailedCode({ user }: TestClient) {
  return mailbox.listMessages(user.email)[0].match(/[A-Z2-9]{4}-[A-Z2-9]{4}/)?.[0] ?? '';
}

describe('POST /auth/reset-mail with SMTP_URL', () => {
  it('sends a code that resets the password', async () => {
    const { manager } = await server.createTeam();

    await requestMail(manager.user.email);

    expect((await requestReset(server, manager, getMailedCode(manager))).status).toBe(200);
  });

  it('sends one message for two requests within a minute', async () => {
    const { manager } = await server.createTeam();

    await requestMail(manager.user.email);
    await requestMail(manager.user.email);

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(1);
  });

  it('leaves a manager’s code valid', async () => {
    const { manager, staff } = await server.createTeam();
    const { body } = await manager.http.post('/auth/reset-codes').send({ userId: staff.user.id });

    await requestMail(staff.user.email);

    expect((await requestReset(server, staff, body.code)).status).toBe(200);
  });

  it('sends nothing to an unknown address and does not say so', async () => {
    const response = await requestMail('unknown@example.com');

    expect(response.body).toEqual({ isMailEnabled: true });
    expect(mailbox.listMessages('unknown@example.com')).toEqual([]);
  });
});

describe('a recipient that the mail server refuses', () => {
  async function requestRefusedMail() {
    const { user } = await server.signUp({ establishmentName: 'Le Comptoir' });
    const warnings: unknown[] = [];
    jest.spyOn(Logger.prototype, 'warn').mockImplementationOnce(message => warnings.push(message));
    mailbox.refusedAddresses.add(user.email);
    return { response: await requestMail(user.email), user, warnings };
  }

  it('gets the same response as an unknown address', async () => {
    const { response } = await requestRefusedMail();

    expect(response.body).toEqual({ isMailEnabled: true });
  });

  it('is logged by user id, without the address', async () => {
    const { user, warnings } = await requestRefusedMail();

    expect(warnings).toEqual([
      `Reset code of user ${user.id} was not sent: Error: SMTP delivery failed: EENVELOPE 550`,
    ]);
  });
});
