import type { Phone } from '../support/Phone';

/** Starts from any tab. */
export async function openCoolingSection(phone: Phone) {
  await phone.openTab('Températures');
  await phone.selectRadio('Refroidissement');
}
