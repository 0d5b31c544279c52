import type { Phone } from '../support/Phone';

/** Starts from any tab. */
export async function openAnomalyList(phone: Phone) {
  await phone.openTab('Plus');
  await phone.pressButton(/^Anomalies/);
}

/** Starts from any tab. */
export async function openAnomaly(phone: Phone, title: RegExp) {
  await openAnomalyList(phone);
  await phone.pressButton(title);
}

/** Fills the open corrective action sheet with a one-tap phrase and saves it. */
export async function submitAction(phone: Phone, phrase: string) {
  await phone.pressButton(phrase);
  await phone.pressButton('Enregistrer l’action');
}
