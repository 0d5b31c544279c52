import times from 'lodash/times';
import { parseCsv } from '../../test-utils/parseCsv';
import { seedLongestRecords, seedUnits } from '../steps/reportKitchens';
import { exportFile, openReports, printDocument } from '../steps/reports';
import { expect, test } from '../support/fixtures';

for (const isOnline of [true, false]) {
  test(`a week's CSV has one row per reading, ${isOnline ? 'online' : 'offline'}`, async ({
    environment,
  }) => {
    const { manager } = await environment.createTeam();
    await seedUnits(manager, 2);
    const phone = await environment.openPhone(manager);
    await phone.setOnline(isOnline);
    await phone.restartApp();

    await openReports(phone);
    await phone.selectRadio('CSV pour tableur');
    const { fileName, content } = await exportFile(phone, 'Exporter le CSV');

    const rows = parseCsv(content);
    expect(fileName).toBe('impec-temperatures-2027-01-02_2027-01-08.csv');
    expect(rows).toHaveLength(18);
    expect(rows.find(row => row.Équipement === 'Congélateur 2')).toMatchObject({
      'Date et heure': '03/01/2027 08:12',
      'Température (°C)': '-21,0',
      Auteur: 'Camille',
    });
  });
}

test('the inspection file prints exactly its numbered pages, and none overflows', async ({
  environment,
  page,
}) => {
  const { manager, staff } = await environment.createTeam();
  await seedUnits(manager, 30);
  await seedLongestRecords(manager);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);

  await phone.pressButton(/^Dossier d’inspection/);
  const { content } = await exportFile(phone, 'Partager le dossier');
  const { printedPageCount, pageLabels, overflowingTexts } = await printDocument(page, content);

  expect(printedPageCount).toBeGreaterThan(30);
  expect(pageLabels).toEqual(
    times(printedPageCount, index => `Page ${index + 1} / ${printedPageCount}`),
  );
  expect(overflowingTexts).toEqual([]);
});
