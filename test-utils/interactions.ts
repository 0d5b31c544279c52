import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Lets the fake storage, the in-memory server and the renders that they cause finish. */
export async function flushUpdates() {
  // A render can start a query, whose result causes another render.
  for (let pass = 0; pass < 3; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

async function pressElement(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressElement('button', name);
}

export function selectRadio(name: Name) {
  return pressElement('radio', name);
}

export function toggleCheckbox(name: Name) {
  return pressElement('checkbox', name);
}

export function toggleSwitch(name: Name) {
  return pressElement('switch', name);
}

export function openTab(name: Name) {
  return pressElement('tab', name);
}

/** Opens a row of the « Plus » tab. */
export async function openModule(name: Name) {
  await openTab('Plus');
  await pressButton(name);
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Sets a DateTimeField to value, `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label},`));
  await fillField('Sélecteur', value);
}
