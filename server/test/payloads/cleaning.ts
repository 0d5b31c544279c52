import { randomUUID } from 'node:crypto';

export function buildCleaningTask(fields: object = {}) {
  return {
    id: randomUUID(),
    zone: 'Préparation froide',
    name: 'Trancheuse',
    frequency: 'daily',
    dueTime: '10:00',
    active: true,
    ...fields,
  };
}

export function buildCleaningRecord(taskId: string, fields: Record<string, unknown> = {}) {
  const { dueDate = '2027-01-08' } = fields;
  return { id: `${taskId}:${dueDate}`, taskId, dueDate, status: 'done', ...fields };
}
