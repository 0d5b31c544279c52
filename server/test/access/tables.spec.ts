import { TABLES } from '@domain/tables';
import {
  createTestFixture,
  RECORD_TABLES,
  SIGN_UP_TABLES,
  WRITABLE_TABLES,
  type TestFixture,
} from '../test-fixture';
import { setUpTestServer, TEST_NOW } from '../test-server';
import { createCallers, type Callers } from './callers';

/** `staff` is the author of every record. */
const EVERYONE = { staff: 'applied', otherStaff: 'applied', manager: 'applied' };
const AUTHOR = { staff: 'applied', otherStaff: 'NOT_AUTHOR', manager: 'applied' };
const MANAGER = { staff: 'MANAGER_REQUIRED', otherStaff: 'MANAGER_REQUIRED', manager: 'applied' };
const REFUSAL = expect.stringMatching(/^(MANAGER_REQUIRED|OPERATION_NOT_ALLOWED)$/);
const NOBODY = { staff: REFUSAL, otherStaff: REFUSAL, manager: 'OPERATION_NOT_ALLOWED' };
const RECORD = { create: EVERYONE, edit: AUTHOR, delete: AUTHOR };
const CONFIGURATION = { create: MANAGER, edit: MANAGER, delete: MANAGER };

const PERMISSIONS = {
  establishments: { create: NOBODY, edit: MANAGER, delete: NOBODY },
  users: { create: NOBODY, edit: MANAGER, delete: NOBODY },
  calendars: { create: MANAGER, edit: NOBODY, delete: NOBODY },
  closures: CONFIGURATION,
  suppliers: { create: EVERYONE, edit: MANAGER, delete: MANAGER },
  equipment: CONFIGURATION,
  cleaningTasks: CONFIGURATION,
  receptions: RECORD,
  tempReadings: RECORD,
  coolingCycles: RECORD,
  labelPhotos: RECORD,
  oilLogs: RECORD,
  cleaningRecords: RECORD,
  anomalies: RECORD,
  correctiveActions: RECORD,
};

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const server = setUpTestServer();
let fixture: TestFixture;
let callers: Callers;

async function setUpFixture() {
  fixture = await createTestFixture(server);
  callers = await createCallers(server, fixture);
}

describe.each(WRITABLE_TABLES)('writing %s', table => {
  beforeAll(setUpFixture);

  describe.each(['create', 'edit', 'delete'])('%s', action => {
    async function buildOperation() {
      if (action === 'create') {
        const payload = { ...(await fixture.buildPayload(table)), revision: 0 };
        const id = SIGN_UP_TABLES.includes(table) ? UNKNOWN_ID : payload.id;
        return fixture.manager.buildOperation(table, { ...payload, id });
      }
      const row = await fixture.pullRow(table, (await fixture.createRow(table)).id);
      const now = server.clock.getNow();
      const fields =
        action === 'edit' ? { editedAt: now, product: 'Autre produit' } : { deletedAt: now };
      return fixture.manager.buildOperation(
        table,
        { ...row, ...fields, editReason: 'Erreur de saisie' },
        now,
      );
    }

    async function sendOperation(callerName: string, operation: object) {
      const { body } = await callers[callerName].http.post('/ops').send({ ops: [operation] });
      return body.errorCode ?? body.results[0].errorCode ?? body.results[0].status;
    }

    it.each([
      ['anonymous', 'UNAUTHORIZED'],
      ['deactivated', 'ACCOUNT_DEACTIVATED'],
      ...Object.entries(PERMISSIONS[table][action]),
    ])('by %s: %s', async (callerName, expectedOutcome) => {
      expect(await sendOperation(callerName, await buildOperation())).toEqual(expectedOutcome);
    });

    it('by outsider: changes no row of the establishment', async () => {
      const operation = await buildOperation();
      const { changes } = await fixture.manager.pullPage();

      await callers.outsider.pushOperations([operation]);

      expect((await fixture.manager.pullPage()).changes).toEqual(changes);
    });
  });
});

describe.each(RECORD_TABLES)('writing %s near the end of the edit window', table => {
  beforeAll(setUpFixture);

  it.each([
    ['staff', 'at 24 hours', '2027-01-09T08:00:00.000Z', 'applied'],
    ['staff', 'after 24 hours', '2027-01-09T08:00:00.001Z', 'EDIT_WINDOW_EXPIRED'],
    ['manager', 'after 24 hours', '2027-01-09T08:00:00.001Z', 'applied'],
  ])('edit by %s %s (%s): %s', async (callerName, _description, editedAt, expectedOutcome) => {
    const row = await fixture.buildPayload(table);
    await fixture.staff.pushRow(table, row, TEST_NOW);
    server.clock.setNow('2027-01-10T08:00:00.000Z');

    const result = await callers[callerName].pushRow(
      table,
      { ...row, editReason: 'Erreur de saisie' },
      editedAt,
    );

    expect(result.errorCode ?? result.status).toBe(expectedOutcome);
  });
});

describe('reading', () => {
  beforeAll(async () => {
    await setUpFixture();
    for (const table of WRITABLE_TABLES) {
      await fixture.createRow(table);
    }
  });

  describe.each(TABLES)('%s', table => {
    it.each([
      ['anonymous', false],
      ['deactivated', false],
      ['outsider', false],
      ['staff', true],
      ['otherStaff', true],
      ['manager', true],
    ])('by %s: %s', async (callerName, isVisible) => {
      const [row] = await fixture.manager.pullRows(table);

      const response = await callers[callerName].http.get('/sync').query({ since: 0 });

      expect(response.text.includes(row.id)).toBe(isVisible);
    });
  });

  it('gives staff no invite code, in any table', async () => {
    const [{ inviteCode }] = await fixture.manager.pullRows('establishments');

    expect(JSON.stringify(await fixture.staff.pullPage())).not.toContain(`"${inviteCode}"`);
  });
});
