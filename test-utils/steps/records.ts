import { pressButton } from '../interactions';

/** Starts on a record's detail screen. */
export async function openRecordForm() {
  await pressButton('Modifier');
  await pressButton('Erreur de saisie');
}

/** Starts on a record's detail screen. */
export async function deleteRecord() {
  await pressButton('Supprimer');
  await pressButton('Erreur de saisie');
}
