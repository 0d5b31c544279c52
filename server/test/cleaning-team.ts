import { getZonedInstant } from '@domain/businessDay';
import { buildCleaningRecord, buildCleaningTask } from './payloads/cleaning';
import type { TestClient } from './test-client';
import type { TestServer } from './test-server';

export function getParisInstant(time: string, date = '2027-01-08') {
  return getZonedInstant(date, time, 'Europe/Paris');
}

/** Creates a team with one task, by default due daily at 10:00. Times are wall times in Paris. */
export async function createCleaningTeam(server: TestServer, taskFields: object = {}) {
  const team = await server.createTeam();
  const task = buildCleaningTask(taskFields);
  await team.manager.pushRow('cleaningTasks', task);

  /** Sends the task's record as written at time, after moving the clock there if it is behind. */
  function pushRecord(client: TestClient, time: string, fields: Record<string, unknown> = {}) {
    const createdAt = getParisInstant(time);
    if (server.clock.getNow() < createdAt) {
      server.clock.setNow(createdAt);
    }
    return client.pushRow('cleaningRecords', buildCleaningRecord(task.id, fields), createdAt);
  }

  function runJobsAt(time: string, date?: string) {
    server.clock.setNow(getParisInstant(time, date));
    return server.runJobs();
  }

  return { ...team, task, pushRecord, runJobsAt };
}

export async function listMissedDates(client: TestClient) {
  const records = await client.pullRows('cleaningRecords');
  return records
    .filter(record => record.status === 'missed' && !record.deletedAt)
    .map(record => record.dueDate)
    .sort();
}
