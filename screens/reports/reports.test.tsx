import { act, screen } from '@testing-library/react-native';
import { listDates } from '../../domain/businessDay';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { buildLabel } from '../../test-utils/factories/traceability';
import { openModule, pickDateTime, pressButton, selectRadio } from '../../test-utils/interactions';
import { parseCsv } from '../../test-utils/parseCsv';
import { renderApp } from '../../test-utils/renderApp';

const fridge = buildEquipment({ createdAt: '2027-01-01T03:00:00.000Z' });
const tempReadings = listDates({ from: '2027-01-01', to: '2027-01-08' }).map((date, index) =>
  buildReading(fridge, { takenAt: `${date}T07:00:00.000Z`, tempC: index / 2 }),
);
const rows = { equipment: [fridge], tempReadings };

async function openReports() {
  const app = await renderApp(rows);
  await openModule(/^Rapports/);
  return app;
}

/** Suspends each PDF conversion until the returned function is called. */
function holdPdfConversion({ documents }) {
  const writePdfFile = documents.writePdfFile.bind(documents);
  let resumeConversion;
  documents.writePdfFile = async (fileName, html) => {
    await new Promise(resolve => (resumeConversion = resolve));
    return writePdfFile(fileName, html);
  };
  return () =>
    act(async () => {
      resumeConversion();
      await jest.advanceTimersByTimeAsync(100);
    });
}

describe('reports', () => {
  it.each([true, false])(
    'shares a CSV with one row per reading of the week when isOnline is %s',
    async isOnline => {
      const { device, setOnline } = await openReports();
      await setOnline(isOnline);

      await selectRadio('CSV pour tableur');
      await pressButton('Exporter le CSV');

      const [file] = device.documents.sharedFiles;
      expect(file).toMatchObject({
        fileName: 'impec-temperatures-2027-01-02_2027-01-08.csv',
        mimeType: 'text/csv',
      });
      expect(parseCsv(file.content).map(row => row['Température (°C)'])).toEqual([
        '0,5',
        '1,0',
        '1,5',
        '2,0',
        '2,5',
        '3,0',
        '3,5',
      ]);
    },
  );

  it('counts the records of the chosen period', async () => {
    await openReports();

    await selectRadio('Ce mois-ci');

    expect(screen.getByText('8 relevés')).toBeOnTheScreen();
  });

  it('counts a reading that arrives from another phone', async () => {
    const { receiveRows } = await openReports();

    await receiveRows({ tempReadings: [buildReading(fridge)] });

    expect(screen.getByText('8 relevés')).toBeOnTheScreen();
  });

  it('offers no export for an empty period', async () => {
    await openReports();

    await selectRadio('Mois dernier');

    expect(screen.getByText('Aucun relevé sur cette période.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Exporter le PDF' })).toBeDisabled();
  });

  it('refuses an end before the start', async () => {
    await openReports();

    await selectRadio('Dates…');
    await pickDateTime('Au', '2027-01-01');

    expect(screen.getByText('La fin ne peut pas précéder le début.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Exporter le PDF' })).toBeDisabled();
  });

  it('ends a period today at the latest', async () => {
    await openReports();

    await selectRadio('Dates…');
    await pickDateTime('Au', '2027-01-31');

    expect(screen.getByText('Du 02/01/2027 au 08/01/2027')).toBeOnTheScreen();
  });

  it('shows the progress until the PDF is written', async () => {
    const { device } = await openReports();
    const finishConversion = holdPdfConversion(device);

    await pressButton('Exporter le PDF');
    expect(screen.getByRole('progressbar', { name: 'Préparation du document' })).toBeOnTheScreen();

    await finishConversion();
    expect(await screen.findByRole('button', { name: 'Exporter le PDF' })).toBeEnabled();
  });

  it('cancels without waiting for the PDF conversion', async () => {
    const { device } = await openReports();
    const finishConversion = holdPdfConversion(device);
    await pressButton('Exporter le PDF');

    await pressButton('Annuler');

    expect(screen.getByRole('button', { name: 'Exporter le PDF' })).toBeEnabled();
    await finishConversion();
  });

  it('opens no share sheet over a screen that was opened during the export', async () => {
    const { device } = await openReports();
    const finishConversion = holdPdfConversion(device);
    await pressButton('Exporter le PDF');

    await pressButton(/^Dossier d’inspection/);
    await finishConversion();

    expect(device.documents.sharedFiles).toEqual([]);
  });

  it('says what to do when the PDF cannot be written', async () => {
    const { device } = await openReports();
    device.documents.writePdfFile = () => Promise.reject(new Error('No space left on device'));

    await pressButton('Exporter le PDF');

    expect(screen.getByText(/^Le document n’a pas pu être créé/)).toBeOnTheScreen();
  });
});

describe('inspection file', () => {
  it('gives staff one PDF in three taps from Home, offline', async () => {
    const { device, setOnline } = await renderApp({ role: 'staff', ...rows });
    await setOnline(false);

    await pressButton(/^Dossier d’inspection/);
    await selectRadio('3 mois');
    await pressButton('Partager le dossier');

    expect(device.documents.sharedFiles).toMatchObject([
      {
        fileName: 'impec-dossier-inspection-2026-10-09_2027-01-08.pdf',
        mimeType: 'application/pdf',
      },
    ]);
  });

  it('says offline that a photo is not on the phone', async () => {
    const { setOnline } = await renderApp({ ...rows, labelPhotos: [buildLabel()] });
    await setOnline(false);

    await pressButton(/^Dossier d’inspection/);

    expect(await screen.findByText('1 photo absente de ce téléphone.')).toBeOnTheScreen();
  });

  it('says that the history is incomplete when a stored day is unreadable', async () => {
    const { device, setOnline } = await renderApp(rows);
    await setOnline(false);
    await device.openStorage('rows-manager').setMany({ 'tempReadings/2027-01-05': '{corrupt' });

    await pressButton(/^Dossier d’inspection/);

    expect(screen.getByText('Historique incomplet.')).toBeOnTheScreen();
  });
});
