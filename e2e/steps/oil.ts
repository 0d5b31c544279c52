import type { Phone } from '../support/Phone';

/** Starts from any tab, and leaves the form open. */
export async function fillOilCheck(
  phone: Phone,
  fryerName: string,
  visual: string,
  polarPct: string,
) {
  await phone.openTab('Huiles');
  await phone.pressButton(`Contrôler, ${fryerName}`);
  await phone.selectRadio(visual);
  await phone.fillField('Composés polaires', polarPct);
}
