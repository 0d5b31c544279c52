import type { ApiClient } from '../../dev/ApiClient';
import type { RecordTable } from '../../domain/tables';
import type { Phone } from '../support/Phone';

/** Starts offline, on the detail of an unsent record, and reconnects to a server that refuses it. */
export async function refuseUnsentRecord(phone: Phone) {
  await phone.refuseOperations();
  await phone.setOnline(true);
  await phone.getText('Envoi refusé.').waitFor();
}

export function pushDeletion(
  client: ApiClient,
  table: RecordTable,
  row: { id: string },
  now: string,
) {
  return client.pushOperations([
    { table, payload: { ...row, deletedAt: now, editReason: 'Doublon' }, createdAt: now },
  ]);
}
