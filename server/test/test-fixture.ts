import { randomUUID } from 'node:crypto';
import { DEFAULT_CALENDAR } from '@domain/calendar';
import { HISTORY_TABLES, TABLES, type WritableTable } from '@domain/tables';
import { buildAnomaly, buildCorrectiveAction } from './payloads/anomalies';
import { buildCleaningRecord, buildCleaningTask } from './payloads/cleaning';
import { buildCoolingCycle } from './payloads/cooling';
import { buildOilCheck } from './payloads/oil';
import { buildEquipment, buildReading } from './payloads/temperatures';
import { buildLabel, buildReception, buildSupplier } from './payloads/traceability';
import { TEST_NOW, type TestServer } from './test-server';

export const WRITABLE_TABLES = TABLES.filter(table => table !== 'auditEntries');
export const RECORD_TABLES = HISTORY_TABLES.filter(table => table !== 'auditEntries');
/** Their rows come from a sign-up, never from an operation. */
export const SIGN_UP_TABLES = ['establishments', 'users'];
const MANAGER_TABLES = ['calendars', 'closures', 'equipment', 'cleaningTasks'];

export type TestFixture = Awaited<ReturnType<typeof createTestFixture>>;

/** Creates a team that can build a valid row of any table, along with the rows that it references. */
export async function createTestFixture(server: TestServer) {
  const { manager, staff, establishment } = await server.createTeam();

  function addStaffMember() {
    return server.signUp({ inviteCode: establishment.inviteCode });
  }

  /** The author is the staff member, unless table is for managers. Returns the payload. */
  async function createRow(table: WritableTable, fields = {}): Promise<{ id: string }> {
    const payload = { ...(await buildPayload(table)), ...fields };
    const author = MANAGER_TABLES.includes(table) ? manager : staff;
    if (!SIGN_UP_TABLES.includes(table)) {
      expect(await author.pushRow(table, payload)).toEqual({
        id: expect.any(String),
        status: 'applied',
      });
    }
    return payload;
  }

  async function buildPayload(table: WritableTable): Promise<{ id: string }> {
    const id = randomUUID();
    switch (table) {
      case 'establishments':
        return establishment;
      case 'users':
        return (await addStaffMember()).user;
      case 'calendars':
        return { id, ...DEFAULT_CALENDAR };
      case 'closures':
        return { id, startDate: '2027-08-01', endDate: '2027-08-21' };
      case 'suppliers':
        return buildSupplier();
      case 'equipment':
        return buildEquipment();
      case 'cleaningTasks':
        return buildCleaningTask({ dueTime: '22:00' });
      case 'receptions':
        return buildReception((await createRow('suppliers')).id);
      case 'tempReadings':
        return buildReading((await createRow('equipment')).id);
      case 'coolingCycles':
        return buildCoolingCycle();
      case 'labelPhotos':
        return buildLabel();
      case 'oilLogs': {
        const fryer = await createRow('equipment', { kind: 'fryer' });
        return buildOilCheck(fryer.id);
      }
      case 'cleaningRecords': {
        const task = await createRow('cleaningTasks');
        return buildCleaningRecord(task.id, { doneAt: TEST_NOW });
      }
      case 'anomalies':
        return buildAnomaly();
      case 'correctiveActions':
        return buildCorrectiveAction((await createRow('anomalies')).id);
    }
  }

  async function pullRow(table: WritableTable, id: string) {
    return (await manager.pullRows(table)).find(row => row.id === id);
  }

  return { manager, staff, addStaffMember, buildPayload, createRow, pullRow };
}
