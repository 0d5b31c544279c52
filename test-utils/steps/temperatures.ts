import { openTab, pressButton } from '../interactions';
import { listKeyNames } from './keypadKeys';

export async function typeOnKeypad(keys: string) {
  for (const name of listKeyNames(keys)) {
    await pressButton(name);
  }
}

export async function submitKeypad(keys: string) {
  await typeOnKeypad(keys);
  await pressButton(/^Enregistrer/);
}

/** Starts from any tab. */
export async function openKeypad(equipmentName: string) {
  await openTab('Températures');
  await pressButton(new RegExp(`^${equipmentName},`));
}

/** Starts from any tab. The keypad of a freezer already has the minus sign. */
export async function submitReading(equipmentName: string, keys: string) {
  await openKeypad(equipmentName);
  await submitKeypad(keys);
}

/** Starts from any tab. */
export async function openEquipmentHistory(equipmentName: string) {
  await openKeypad(equipmentName);
  await pressButton('Historique');
}
