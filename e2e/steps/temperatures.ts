import { listKeyNames } from '../../test-utils/steps/keypadKeys';
import type { Phone } from '../support/Phone';

export async function typeOnKeypad(phone: Phone, keys: string) {
  for (const name of listKeyNames(keys)) {
    await phone.pressButton(name);
  }
}

export async function submitKeypad(phone: Phone, keys: string) {
  await typeOnKeypad(phone, keys);
  await phone.pressButton(/^Enregistrer/);
}

/** Starts from any tab. */
export async function openKeypad(phone: Phone, equipmentName: string) {
  await phone.openTab('Températures');
  await phone.pressButton(new RegExp(`^${equipmentName},`));
}

/** Starts from any tab. The keypad of a freezer already has the minus sign. */
export async function submitReading(phone: Phone, equipmentName: string, keys: string) {
  await openKeypad(phone, equipmentName);
  await submitKeypad(phone, keys);
}

/** Starts from any tab. */
export async function openEquipmentHistory(phone: Phone, equipmentName: string) {
  await openKeypad(phone, equipmentName);
  await phone.pressButton('Historique');
}

/** Starts from the detail of a reading, and replaces the last character of its value with keys. */
export async function submitCorrection(phone: Phone, keys: string) {
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');
  await phone.pressButton('Effacer');
  await submitKeypad(phone, keys);
}
