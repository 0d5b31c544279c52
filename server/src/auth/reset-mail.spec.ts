import { Logger } from '@nestjs/common';
import { editMember, requestReset, requestResetCode } from '../../test/account-requests';
import type { TestClient } from '../../test/test-client';
import { TestMailbox } from '../../test/test-mailbox';
import { TEST_NOW, TestServer } from '../../test/test-server';

const mailbox = new TestMailbox();
const server = new TestServer();

beforeAll(async () => {
  await mailbox.startListening();
  await server.startInstance({ SMTP_URL: mailbox.url });
});

beforeEach(() => server.clock.setNow(TEST_NOW));

afterAll(async () => {
  await server.app.close();
  await mailbox.stopListening();
});

function requestMail(email: string | null) {
  return server.http.post('/auth/reset-mail').send({ email }).expect(200);
}

function getMailedCode({ user }: TestClient) {
  return mailbox.listMessages(user.email)[0].html.match(/[A-Z2-9]{4}-[A-Z2-9]{4}/)?.[0] ?? '';
}

describe('POST /auth/reset-mail with SMTP_URL', () => {
  it('sends a code that resets the password', async () => {
    const { manager } = await server.createTeam();

    await requestMail(manager.user.email);

    expect((await requestReset(server, manager, getMailedCode(manager))).status).toBe(200);
  });

  it.each([
    ['2027-01-08T08:00:00.000Z', 1],
    ['2027-01-08T08:01:59.000Z', 2],
  ])('sends one message a minute: a second request at %s makes %d', async (now, expectedCount) => {
    const { manager } = await server.createTeam();
    await requestMail(manager.user.email);
    server.clock.setNow(now);

    await requestMail(manager.user.email);

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(expectedCount);
  });

  it('sends a code although a manager has just issued one', async () => {
    const { manager, staff } = await server.createTeam();
    await requestResetCode(manager, staff);

    await requestMail(staff.user.email);

    expect(mailbox.listMessages(staff.user.email)).toHaveLength(1);
  });

  it('sends nothing to a deactivated member', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { active: false });

    await requestMail(staff.user.email);

    expect(mailbox.listMessages(staff.user.email)).toEqual([]);
  });

  it('leaves a manager’s code valid', async () => {
    const { manager, staff } = await server.createTeam();
    const { body } = await requestResetCode(manager, staff);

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
