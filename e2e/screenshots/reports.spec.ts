import { writeFile } from 'node:fs/promises';
import type { Page, Route } from '@playwright/test';
import remove from 'lodash/remove';
import { REGISTER_NAMES, REGISTERS } from '../../services/reports/registers';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildClosure } from '../../test-utils/factories/establishment';
import { buildLabel } from '../../test-utils/factories/traceability';
import { seedCorrections, seedLongestRecords, seedUnits } from '../steps/reportKitchens';
import { exportFile, openReports, printDocument } from '../steps/reports';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows } from '../support/TestEnvironment';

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

test('the inspection file of withdrawn anomalies', async ({ environment, page }) => {
  const { manager, staff } = await environment.createTeam();
  const task = buildCleaningTask({ createdAt: '2027-01-05T03:00:00.000Z' });
  await pushRows(manager, 'cleaningTasks', [task]);
  await environment.server.runJobs();
  await pushRows(staff, 'cleaningRecords', [buildCleaningRecord(task, { dueDate: '2027-01-07' })]);
  await pushRows(manager, 'closures', [
    buildClosure({
      startDate: '2027-01-06',
      endDate: '2027-01-06',
      createdAt: environment.getNow(),
    }),
  ]);
  await saveInspectionFile(await environment.openPhone(manager), page, 'withdrawn-anomalies');
  await expect(page.getByText('Non-conformités annulées', { exact: true })).toBeVisible();
});

test('the inspection file offline, without a label’s photo', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRows(staff, 'labelPhotos', [buildLabel()]);
  const phone = await environment.openPhone(manager);
  await phone.setOnline(false);
  await phone.pressButton(/^Dossier d’inspection/);
  await captureScreen(phone, 'inspection-file-missing-photo', '1 photo absente');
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
  await captureScreen(phone, 'reports-split', 'Trop long pour un seul PDF.');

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
  await captureScreen(phone, 'reports-failure', /^Le document n’a pas pu être créé/);
  // The preview logs crash reports, and the fixture fails on any log that remains.
  remove(phone.consoleErrors, message => message.includes('createObjectURL'));
});
