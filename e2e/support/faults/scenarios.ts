import fc from 'fast-check';
import { addMinutesToInstant } from '../../../domain/businessDay';
import { getEditRestriction } from '../../../domain/recordRules';
import type { Equipment } from '../../../services/api/types';
import { NO_FAULTS, type Faults } from './FaultyDevice';
import type { HeadlessPhone } from './HeadlessPhone';
import type { PhoneTeam } from './PhoneTeam';

interface Step {
  action: 'create' | 'edit' | 'delete' | 'photograph' | 'restart' | 'sync';
  rowIndex: number;
  tempC: number;
  ageDays: number;
  /** Sets the phone's clock this far from the true time. */
  clockErrorMinutes: number | null;
  faults: Faults;
}

/** The three phones run their steps concurrently. */
interface Round {
  expiresTokens: boolean;
  steps: Step[];
}

const steps: fc.Arbitrary<Step> = fc.record({
  action: fc.constantFrom(
    'sync',
    'create',
    'create',
    'edit',
    'edit',
    'edit',
    'delete',
    'photograph',
    'restart',
  ),
  rowIndex: fc.nat(2),
  tempC: fc.constantFrom(2, 3, 6.5, 9),
  ageDays: fc.nat(2),
  clockErrorMinutes: fc.constantFrom(null, null, null, null, 0, 5, -600, 600),
  faults: fc.record({
    isOnline: fc.constantFrom(true, true, false),
    requestFaults: fc.array(fc.constantFrom('none', 'lostRequest', 'lostResponse'), {
      maxLength: 4,
    }),
    writeCountBeforeCrash: fc.oneof(fc.constant(Infinity), fc.nat(10)),
  }),
});

export const scenarios: fc.Arbitrary<Round[]> = fc.array(
  fc.record({
    expiresTokens: fc.constantFrom(false, false, false, true),
    steps: fc.tuple(steps, steps, steps),
  }),
  { minLength: 3, maxLength: 10 },
);

async function runAction(phone: HeadlessPhone, fridge: Equipment, step: Step) {
  const { api, clock } = phone.user;
  const editableReadings = phone.records.rows.tempReadings.filter(
    row => getEditRestriction(row, api.session.user, clock.getNow()) === null,
  );
  const reading = editableReadings[step.rowIndex % editableReadings.length];
  switch (step.action) {
    case 'create':
      return phone.createReading(fridge, step.tempC);
    case 'edit':
      return reading && phone.editReading(reading, step.tempC, step.ageDays);
    case 'delete':
      return reading && phone.deleteReading(reading);
    case 'photograph':
      return phone.createLabel();
    case 'restart':
      return phone.startApp();
    case 'sync':
      return phone.runSync();
  }
}

/** Starts the app if it is not running, then runs action until it ends or the app crashes. */
async function runWithFaults(phone: HeadlessPhone, faults: Faults, action: () => Promise<unknown>) {
  const isRunning = phone.services && !phone.device.hasCrashed;
  phone.device.setFaults(faults);
  try {
    if (!isRunning) {
      await phone.startApp();
    }
    await action();
  } catch (error) {
    if (!phone.device.hasCrashed) {
      throw error;
    }
  }
  if (phone.session.status === 'signedIn') {
    // Nothing that a crashed app started may still be in progress when the next one starts.
    await phone.runSync();
  }
  if (phone.device.hasCrashed) {
    phone.stopApp();
  }
}

/** Runs rounds, then lets each phone push and pull without faults. */
export async function runScenario(team: PhoneTeam, fridge: Equipment, rounds: Round[]) {
  for (const round of rounds) {
    if (round.expiresTokens) {
      await team.expireTokens();
    }
    await Promise.all(
      team.phones.map((phone, index) => {
        const step = round.steps[index];
        if (step.clockErrorMinutes !== null) {
          phone.device.clock.setNow(addMinutesToInstant(team.now, step.clockErrorMinutes));
        }
        return runWithFaults(phone, step.faults, () => runAction(phone, fridge, step));
      }),
    );
  }
  for (const phone of [...team.phones, ...team.phones]) {
    await runWithFaults(phone, NO_FAULTS, async () => undefined);
  }
}
