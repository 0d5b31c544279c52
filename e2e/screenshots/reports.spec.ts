import { writeFile } from 'node:fs/promises';
import type { Page, Route } from '@playwright/test';
import remove from 'lodash/remove';
import { REGISTER_NAMES, REGISTERS } from '../../services/reports/registers';
import { seedCorrections, seedLongestRecords, seedUnits } from '../steps/reportKitchens';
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
  const phone = await environment.openDemoKitchen({ dayCount: 30 });
  await phone.pressButton(/^Dossier d’inspection/);
  await phone.getHeading('Dans le dossier').waitFor();
  await captureScreen(phone, 'inspection-file');
  await phone.setOnline(false);
  await captureScreen(phone, 'inspection-file-offline');
  await phone.setOnline(true);
  await savePdf(phone, 'Partager le dossier', page, 'demo-inspection');
  await phone.pressButton('Retour');

  await openReports(phone);
  await captureScreen(phone, 'reports');
  for (const [index, name] of REGISTER_NAMES.entries()) {
    const fileStem = `demo-${REGISTERS[name].fileSlug}`;
    await phone.page
      .getByRole('radiogroup', { name: 'Registre' })
      .getByRole('radio')
      .nth(index)
      .click();
    await phone.selectRadio('PDF à imprimer');
    await savePdf(phone, 'Exporter le PDF', page, fileStem);
    await phone.selectRadio('CSV pour tableur');
    const { content } = await exportFile(phone, 'Exporter le CSV');
    await writeFile(`${OUTPUT_DIRECTORY}/${fileStem}.csv`, content);
  }
});

for (const unitCount of [2, 30]) {
  test(`the inspection file of ${unitCount} units`, async ({ environment, page }) => {
    const { manager } = await environment.createTeam();
    await seedUnits(manager, unitCount);
    await seedCorrections(manager);
    await saveInspectionFile(await environment.openPhone(manager), page, `${unitCount}-units`);
  });
}

test('the inspection file of the longest records', async ({ environment, page }) => {
  const { manager } = await environment.createTeam();
  await seedLongestRecords(manager);
  await saveInspectionFile(await environment.openPhone(manager), page, 'longest-records');
});

test('an empty, an invalid and a long period', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  await seedUnits(manager, 2);
  const phone = await environment.openPhone(manager);

  await openReports(phone);
  await phone.selectRadio('Mois dernier');
  await captureScreen(phone, 'reports-empty');
  await phone.selectRadio('Dates…');
  await phone.pickDateTime('Du', '2027-01-05');
  await captureScreen(phone, 'reports-invalid-dates');
  await phone.pickDateTime('Du', '2026-09-01');
  await phone.pickDateTime('Au', '2027-01-08');
  await captureScreen(phone, 'reports-split');

  await phone.pressButton(/^Dossier d’inspection/);
  await phone.selectRadio('Mois dernier');
  await captureScreen(phone, 'inspection-file-empty');
});

test('an export in progress, then failed', async ({ environment }) => {
  const phone = await environment.openDemoKitchen({ dayCount: 3, labelsPerDay: 1 });
  await openReports(phone);
  await phone.selectRadio('Étiquettes');
  // The export waits for the second photo, whose timeout cannot elapse while the page's clock is paused.
  await phone.page.clock.install();
  const heldDownload = new Promise<Route>(resolve => phone.page.route('**/media/*', resolve));
  await phone.page.route('**/media/*', route => route.continue(), { times: 1 });

  await phone.pressButton('Exporter le PDF');
  const route = await heldDownload;
  await phone.page.clock.pauseAt(Date.now() + 2000);
  await captureScreen(phone, 'reports-progress');
  await expect(
    phone.page.getByRole('progressbar', { name: 'Préparation du document' }),
  ).toBeVisible();

  // The preview needs createObjectURL to write a file.
  await phone.page.evaluate(() => Object.assign(URL, { createObjectURL: null }));
  await phone.page.clock.resume();
  await route.abort();
  await phone.getText(/^Le document n’a pas pu être créé/).waitFor();
  await captureScreen(phone, 'reports-failure');
  // The preview logs crash reports, and the fixture fails on any log that remains.
  remove(phone.consoleErrors, message => message.includes('createObjectURL'));
});
