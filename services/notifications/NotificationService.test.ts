import { syncInBackground } from '../../bootstrap/syncInBackground';
import { getCleaningAnomaly } from '../../domain/cleaningAnomaly';
import { buildAnomaly, buildReadingAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildCoolingCycle, buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildUser } from '../../test-utils/factories/establishment';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { buildCreation } from '../sync/pendingOp';

const fridge = buildEquipment();
const anomaly = buildReadingAnomaly(fridge, buildReading(fridge, { tempC: 6.5 }));
const cycle = buildCoolingCycle();
const demotedUser = buildUser('manager', { role: 'staff' });

async function startPhone(rows = {}) {
  const phone = await startHeadlessApp(rows);
  await syncInBackground(phone.app.services);
  return {
    ...phone,
    async receiveRows(remoteRows) {
      phone.server.putRows(remoteRows);
      await syncInBackground(phone.app.services);
    },
    async restartApp() {
      await phone.app.startApp();
      await syncInBackground(phone.app.services);
    },
  };
}

describe('alerts', () => {
  it('names the equipment, the value and the limits', async () => {
    const { device, receiveRows } = await startPhone();

    await receiveRows({ anomalies: [anomaly] });

    expect(device.push.shownAlerts).toMatchObject([
      {
        title: 'Température hors limites',
        body: 'Frigo viandes à 6,5\u00a0°C (limites\u00a0: 0 à 4\u00a0°C)',
      },
    ]);
  });

  it('notifies once when the same anomaly is pulled again', async () => {
    const { device, receiveRows } = await startPhone();

    await receiveRows({ anomalies: [anomaly] });
    await receiveRows({ anomalies: [anomaly] });

    expect(device.push.shownAlerts).toHaveLength(1);
  });

  it('notifies once across a restart', async () => {
    const { device, receiveRows, restartApp } = await startPhone();
    await receiveRows({ anomalies: [anomaly] });

    await restartApp();

    expect(device.push.shownAlerts).toHaveLength(1);
  });

  it('notifies of an anomaly opened while the app was closed', async () => {
    const { app, device, server, restartApp } = await startPhone();
    app.stopApp();
    server.putRows({ anomalies: [anomaly] });

    await restartApp();

    expect(device.push.shownAlerts).toHaveLength(1);
  });

  it('retries a display that failed', async () => {
    const { device, receiveRows } = await startPhone();
    jest.spyOn(device.push, 'showLocal').mockRejectedValueOnce(new Error('Display failed'));

    await receiveRows({ anomalies: [anomaly] });

    expect(device.push.shownAlerts).toHaveLength(1);
  });

  it('groups the anomalies of one source type', async () => {
    const { device, receiveRows } = await startPhone();
    const anomalies = Array.from({ length: 12 }, () => buildAnomaly({ sourceType: 'cleaning' }));

    await receiveRows({ anomalies });

    expect(device.push.shownAlerts).toMatchObject([{ title: '12 nettoyages manqués' }]);
  });

  it('names grouped missed tasks without repeating the title', async () => {
    const { device, receiveRows } = await startPhone();
    const misses = ['Four', 'Murs'].map(name =>
      buildCleaningRecord(buildCleaningTask({ name }), { status: 'missed' }),
    );

    await receiveRows({ anomalies: misses.map(miss => buildAnomaly(getCleaningAnomaly(miss))) });

    expect(device.push.shownAlerts).toMatchObject([{ body: 'Four, Murs' }]);
  });

  it('is silent on a first sync', async () => {
    const { device } = await startPhone({ anomalies: [anomaly] });

    expect(device.push.shownAlerts).toEqual([]);
  });

  it('is silent for staff', async () => {
    const { device, receiveRows } = await startPhone({ users: [demotedUser] });

    await receiveRows({ anomalies: [anomaly] });

    expect(device.push.shownAlerts).toEqual([]);
  });

  it.each([
    ['that the manager recorded', { userId: 'manager' }],
    ['that is already closed', { status: 'closed' }],
  ])('is silent for an anomaly %s', async (_description, fields) => {
    const { device, receiveRows } = await startPhone();

    await receiveRows({ anomalies: [buildAnomaly(fields)] });

    expect(device.push.shownAlerts).toEqual([]);
  });
});

describe('reminders', () => {
  it('schedules after a save has resolved, not during it', async () => {
    const { app, device } = await startPhone();
    device.setOnline(false);

    await app.user.writer.saveChanges([buildCreation('coolingCycles', cycle)]);
    await jest.advanceTimersByTimeAsync(0);
    expect(device.notifications.schedule).toHaveLength(0);

    device.clock.advanceMinutes(1);
    await jest.advanceTimersByTimeAsync(0);
    expect(device.notifications.schedule).toHaveLength(2);
  });

  it('cancels the reminders of work done on another phone', async () => {
    const { device, receiveRows } = await startPhone({ coolingCycles: [cycle] });

    await receiveRows({ coolingCycles: [buildEndedCoolingCycle({ id: cycle.id })] });

    expect(device.notifications.schedule).toEqual([]);
  });

  it('compensates for a phone clock that is ten minutes fast', async () => {
    const { device, receiveRows } = await startPhone();
    device.clock.advanceMinutes(10);

    await receiveRows({ coolingCycles: [cycle] });

    expect(device.notifications.schedule[0].timeMs).toBe(Date.parse('2027-01-08T09:40:00.000Z'));
  });

  it.each([
    [false, 0],
    [true, 2],
  ])(
    'gives staff, on the next day with isInForeground %s, %i reminders',
    async (isInForeground, count) => {
      const { app, device, restartApp } = await startPhone({
        users: [demotedUser],
        equipment: [fridge],
      });
      app.stopApp();
      device.setOnline(false);
      device.clock.setNow('2027-01-09T08:00:00.000Z');
      device.isInForeground = isInForeground;

      await restartApp();

      expect(device.notifications.schedule).toHaveLength(count);
    },
  );

  it('cancels every reminder at sign-out', async () => {
    const { app, device } = await startPhone({ coolingCycles: [cycle] });

    await app.services.session.signOut();

    expect(device.notifications.schedule).toEqual([]);
  });
});
