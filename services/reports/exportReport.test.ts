import times from 'lodash/times';
import { removeTemporaryDirectories } from '../../dev/stand-ins/TemporaryDirectory';
import { buildLabel } from '../../test-utils/factories/traceability';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { exportFiles, listPageTexts, REPORT_RANGE } from '../../test-utils/steps/reports';
import { MediaClient } from '../photos/MediaClient';
import { exportReport } from './exportReport';

jest.useRealTimers();
afterAll(removeTemporaryDirectories);

const LABEL_PDF = { subject: 'labels', format: 'pdf' };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const label = buildLabel({ createdAt: '2027-01-05T08:00:00.000Z' });

it('shares no file for a period without records', async () => {
  const { app } = await startHeadlessApp();

  expect(await exportFiles(app, LABEL_PDF)).toEqual([]);
});

it('shares no file once the export is cancelled', async () => {
  const { app, device } = await startHeadlessApp({ labelPhotos: [label] });
  const controller = new AbortController();

  await exportReport(app.user, LABEL_PDF, REPORT_RANGE, {
    signal: controller.signal,
    onProgress: ratio => ratio > 0.5 && controller.abort(),
  });

  expect(device.documents.sharedFiles).toEqual([]);
});

it('splits a long period by month', async () => {
  const { app } = await startHeadlessApp({ labelPhotos: [label] });

  const files = await exportFiles(app, LABEL_PDF, { from: '2026-10-05', to: '2027-01-07' });

  expect(files.map(file => file.fileName)).toEqual([
    'impec-etiquettes-2026-10-05_2026-10-31.pdf',
    'impec-etiquettes-2026-11-01_2026-11-30.pdf',
    'impec-etiquettes-2026-12-01_2026-12-31.pdf',
    'impec-etiquettes-2027-01-01_2027-01-07.pdf',
  ]);
});

it('splits a month with too many photos into parts that hold every label', async () => {
  const { app, device } = await startHeadlessApp({
    labelPhotos: times(200, () => buildLabel({ createdAt: label.createdAt })),
  });
  device.setOnline(false);

  const files = await exportFiles(app, LABEL_PDF);

  expect(files.map(file => [file.fileName, file.content.match(/Blanquette/g).length])).toEqual([
    ['impec-etiquettes-2027-01-04_2027-01-07-partie-1.pdf', 150],
    ['impec-etiquettes-2027-01-04_2027-01-07-partie-2.pdf', 50],
  ]);
});

it('downloads and embeds a photo that another phone took', async () => {
  const { app, device } = await startHeadlessApp({ labelPhotos: [label] });
  const file = { directory: 'cache', name: 'other-phone.jpg' };
  device.photoFiles.writeFile(file, JPEG_BYTES);
  await new MediaClient(app.user.api, device.photoTransfers).uploadPhoto(label.photoKey, file);

  const [{ content }] = await exportFiles(app, LABEL_PDF);

  expect(content).toContain('src="data:image/jpeg;base64,/9j/"');
});

it('says that a photo is missing when its download times out', async () => {
  const { app, device } = await startHeadlessApp({ labelPhotos: [label] });
  device.photoTransfers.downloadFile = () => new Promise(() => device.clock.advanceMinutes(1));

  const [{ content }] = await exportFiles(app, LABEL_PDF);

  expect(listPageTexts(content)[0]).toContain('1 photo absente de ce téléphone.');
});

it('exports the rows in memory, marked incomplete, when the stored history is unreadable', async () => {
  const { app, device } = await startHeadlessApp({ labelPhotos: [label] });
  device.setOnline(false);
  await device.openStorage('rows-manager').setMany({ 'labelPhotos/2027-01-05': '{corrupt' });

  const [{ content }] = await exportFiles(app, LABEL_PDF);

  expect(listPageTexts(content)[0]).toMatch(/Historique incomplet\..*Blanquette de veau/);
});
