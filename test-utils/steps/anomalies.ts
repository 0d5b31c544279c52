import { openModule, pressButton } from '../interactions';

/** Starts from any tab. */
export async function openAnomalyList() {
  await openModule(/^Anomalies/);
}

/** Starts from any tab. */
export async function openAnomaly(title: RegExp) {
  await openAnomalyList();
  await pressButton(title);
}

/** Fills the open corrective action sheet with a one-tap phrase and saves it. */
export async function submitAction(phrase: string) {
  await pressButton(phrase);
  await pressButton('Enregistrer l’action');
}
