import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedKitchen } from '../../dev/demo/seedKitchen';
import { REGISTERS } from '../../services/reports/registers';
import { seedLongestRecords, seedUnits } from '../steps/reportKitchens';
import { exportFile, openReports, printDocument } from '../steps/reports';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const OUTPUT_DIRECTORY = 'output/reports';

async function savePdf(phone: Phone, buttonName: string, page: Page, name: string) {
  const { content } = await exportFile(phone, buttonName);
  const { overflowingTexts } = await printDocument(
    page,
    content,
    `${OUTPUT_DIRECTORY}/${name}.pdf`,
  );
  expect.soft(overflowingTexts).toEqual([]);
}

async function saveInspectionFile(phone: Phone, page: Page, name: string) {
  await phone.pressButton(/^Dossier d’inspection/);
  await savePdf(phone, 'Partager le dossier', page, name);
}

test('the reports of the demo kitchen', async ({ environment, page }) => {
  await environment.setNow('2027-01-08T10:40:00.000Z');
  const { manager } = await seedKitchen(environment.server, environment.getNow(), {
    emailPrefix: `${Date.now()}-`,
  });
  const phone = await environment.openPhone(manager);
  await phone.pressButton(/^Dossier d’inspection/);
  await captureScreen(phone, 'inspection-file');
  await phone.setOnline(false);
  await captureScreen(phone, 'inspection-file-offline');
  await phone.setOnline(true);
  await savePdf(phone, 'Partager le dossier', page, 'demo-inspection');
  await phone.pressButton('Retour');

  await openReports(phone);
  await captureScreen(phone, 'reports');
  for (const { title, fileSlug } of Object.values(REGISTERS)) {
    await phone.selectRadio(title);
    await phone.selectRadio('PDF à imprimer');
    await savePdf(phone, 'Exporter le PDF', page, `demo-${fileSlug}`);
    await phone.selectRadio('CSV pour tableur');
    const { content } = await exportFile(phone, 'Exporter le CSV');
    await writeFile(`${OUTPUT_DIRECTORY}/demo-${fileSlug}.csv`, content);
  }
});

for (const unitCount of [2, 30]) {
  test(`the inspection file of ${unitCount} units`, async ({ environment, page }) => {
    const { manager } = await environment.createTeam();
    await seedUnits(manager, unitCount);
    await saveInspectionFile(await environment.openPhone(manager), page, `${unitCount}-units`);
  });
}

test('the longest records and the states of the screen', async ({ environment, page }) => {
  const { manager } = await environment.createTeam();
  await seedLongestRecords(manager);
  const phone = await environment.openPhone(manager);
  await saveInspectionFile(phone, page, 'longest-records');
  await phone.pressButton('Retour');

  await openReports(phone);
  await phone.selectRadio('Mois dernier');
  await captureScreen(phone, 'reports-empty');
  await phone.selectRadio('Dates…');
  await phone.pickDateTime('Du', '2027-01-05');
  await captureScreen(phone, 'reports-invalid-dates');
  await phone.pickDateTime('Du', '2026-09-01');
  await phone.pickDateTime('Au', '2027-01-08');
  await captureScreen(phone, 'reports-split');

  await phone.selectRadio('7 jours');
  await phone.selectRadio('Étiquettes');
  // The photo's download never ends, and writing the file then fails.
  await phone.page.route('**/media/*', () => undefined);
  await phone.page.evaluate(() => Object.assign(URL, { createObjectURL: null }));
  await phone.pressButton('Exporter le PDF');
  await captureScreen(phone, 'reports-progress');
  await phone.getText(/^Le document n’a pas pu être créé/).waitFor();
  await captureScreen(phone, 'reports-failure');
  expect(phone.consoleErrors.splice(0)).toEqual([expect.stringContaining('createObjectURL')]);
});
