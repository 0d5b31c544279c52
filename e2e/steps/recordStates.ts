import type { ApiClient } from '../../dev/ApiClient';
import type { RecordTable } from '../../domain/tables';
import type { Phone } from '../support/Phone';

/** Starts offline, on the detail of an unsent record, and reconnects to a server that refuses it. */
export async function refuseUnsentRecord(phone: Phone) {
  await phone.refuseOperations();
  await phone.setOnline(true);
  await phone.getText('Envoi refusé.').waitFor();
}

/** Starts on the detail of a refused record, discards the queue row named title, and returns there. */
export async function discardRefusedOperation(phone: Phone, title: string) {
  await phone.pressButton('Ouvrir la file d’attente');
  await phone.pressButton(new RegExp(`^Abandonner, ${title}`));
  await phone.answerDialog('Abandonner');
  await phone.pressButton('Retour');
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
