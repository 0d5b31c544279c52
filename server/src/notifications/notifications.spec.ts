import { editMember } from '../../test/account-requests';
import { buildAnomaly, buildCorrectiveAction } from '../../test/payloads/anomalies';
import { buildEquipment, buildReading } from '../../test/payloads/temperatures';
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

async function createTeamWithAlerts(temperatures = [6.5]) {
  const team = await server.createTeam();
  const fridge = buildEquipment();
  await team.manager.pushRow('equipment', fridge);
  const operations = temperatures.map(tempC =>
    team.staff.buildOperation('tempReadings', buildReading(fridge.id, { tempC })),
  );
  await team.staff.pushOperations(operations);
  return { ...team, operations };
}

describe('anomaly e-mails', () => {
  it('groups new anomalies in one message, with values, limits and local time', async () => {
    const { manager } = await createTeamWithAlerts([6.5, 8]);

    await server.runJobs();

    const messages = mailbox.listMessages(manager.user.email);
    expect(messages).toHaveLength(1);
    expect(messages[0].html).toMatch(/Frigo viandes à 6,5\s°C \(limites\s: 0 à 4\s°C\)/);
    expect(messages[0].html).toMatch(/Frigo viandes à 8,0\s°C/);
    expect(messages[0].html).toMatch(/08\/01\/2027 à 9\sh/);
  });

  it('sends nothing to staff', async () => {
    const { staff } = await createTeamWithAlerts();

    await server.runJobs();

    expect(mailbox.listMessages(staff.user.email)).toEqual([]);
  });

  it('sends nothing to a manager who was deactivated after the anomaly opened', async () => {
    const { manager, staff } = await server.createTeam();
    await editMember(manager, staff, { role: 'manager' });
    await manager.pushRow('anomalies', buildAnomaly());
    await editMember(staff, manager, { active: false });

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toEqual([]);
  });

  it('sends nothing to a manager who was demoted after the anomaly opened', async () => {
    const { manager, staff } = await createTeamWithAlerts();
    await editMember(manager, staff, { role: 'manager' });
    await editMember(staff, manager, { role: 'staff' });

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toEqual([]);
  });

  it.each([{ role: 'staff' }, { role: 'manager', active: false }])(
    'sends nothing to a manager who had %j when the anomaly opened',
    async fields => {
      const { manager, staff: member } = await server.createTeam();
      await editMember(manager, member, fields);
      await manager.pushRow('anomalies', buildAnomaly());
      await editMember(manager, member, { role: 'manager', active: true });

      await server.runJobs();

      expect(mailbox.listMessages(member.user.email)).toEqual([]);
    },
  );

  it('sends nothing about a report that is already deleted', async () => {
    const { manager } = await server.createTeam();
    const report = buildAnomaly();
    await manager.pushRow('anomalies', report);
    await manager.pushRow('anomalies', { ...report, deletedAt: server.clock.getNow() });

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toEqual([]);
  });

  it('sends no second message when a report is edited', async () => {
    const { manager } = await server.createTeam();
    const report = buildAnomaly();
    await manager.pushRow('anomalies', report);
    await server.runJobs();

    await manager.pushRow('anomalies', { ...report, title: 'Souris' });
    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(1);
  });

  it('sends nothing to a manager who turned e-mail off', async () => {
    const { manager } = await createTeamWithAlerts();
    await manager.http.put('/notification-settings').send({ isEmailEnabled: false }).expect(200);

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toEqual([]);
  });

  it('sends nothing about an anomaly that is already closed', async () => {
    const { manager } = await createTeamWithAlerts();
    const [anomaly] = await manager.pullRows('anomalies');
    await manager.pushRow('correctiveActions', buildCorrectiveAction(anomaly.id));
    await manager.pushRow('anomalies', { ...anomaly, status: 'closed' });

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toEqual([]);
  });

  it('keeps the text of a report as text', async () => {
    const { manager, staff } = await server.createTeam();
    await staff.pushRow('anomalies', buildAnomaly({ description: 'Lot <b>12</b> & 13' }));

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)[0].html).toContain(
      'Lot &lt;b&gt;12&lt;/b&gt; &amp; 13',
    );
  });

  it.each([
    ['Souris\r\nBcc: other@example.com', 'Subject: Souris Bcc: other@example.com · Le Comptoir'],
    ['=?UTF-8?Q?Urgent?=', 'Subject: =?UTF-8?Q?Urgent?= · Le Comptoir'],
  ])('keeps the title %j as text in the subject', async (title, expectedLine) => {
    const { manager, staff } = await server.createTeam();
    await staff.pushRow('anomalies', buildAnomaly({ title }));

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)[0].headerLines).toContain(expectedLine);
  });

  it('sends one message when the phone retries its batch', async () => {
    const { manager, staff, operations } = await createTeamWithAlerts();
    await server.runJobs();

    await staff.pushOperations(operations);
    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(1);
  });

  it('sends after a restart what was pending, and only that', async () => {
    const notifiedTeam = await createTeamWithAlerts();
    await server.runJobs();
    const pendingTeam = await createTeamWithAlerts();

    await server.app.close();
    await server.startInstance({ SMTP_URL: mailbox.url });
    await server.runJobs();

    expect(mailbox.listMessages(notifiedTeam.manager.user.email)).toHaveLength(1);
    expect(mailbox.listMessages(pendingTeam.manager.user.email)).toHaveLength(1);
  });

  it('sends one message when two instances run the job together', async () => {
    const secondServer = await new TestServer().startInstance({ SMTP_URL: mailbox.url });
    const { manager } = await createTeamWithAlerts([6.5, 7, 8]);

    await Promise.all([server.runJobs(), secondServer.runJobs()]);
    await secondServer.app.close();

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(1);
  });

  it('sends the message once the mail server is back', async () => {
    const { manager } = await createTeamWithAlerts();
    jest.spyOn(mailbox, 'acceptConnection').mockRejectedValueOnce(new Error('Service unavailable'));
    await server.runJobs();
    expect(mailbox.listMessages(manager.user.email)).toEqual([]);

    await server.runJobs();

    expect(mailbox.listMessages(manager.user.email)).toHaveLength(1);
  });

  it('accepts a write while the mail server has not answered', async () => {
    const { staff } = await createTeamWithAlerts();
    let result;
    jest.spyOn(mailbox, 'acceptConnection').mockImplementationOnce(async () => {
      result = await staff.pushRow('anomalies', buildAnomaly());
    });

    await server.runJobs();

    expect(result).toMatchObject({ status: 'applied' });
  });
});

describe('/notification-settings', () => {
  it('has e-mail on by default for a manager', async () => {
    const { manager } = await server.createTeam();

    const response = await manager.http.get('/notification-settings');

    expect(response.body).toEqual({ isEmailEnabled: true, isEmailAvailable: true });
  });

  it('reports e-mail as unavailable without SMTP_URL', async () => {
    const serverWithoutMail = await new TestServer().startInstance();
    const { manager } = await serverWithoutMail.createTeam();

    const response = await manager.http.get('/notification-settings');
    await serverWithoutMail.app.close();

    expect(response.body.isEmailAvailable).toBe(false);
  });
});
