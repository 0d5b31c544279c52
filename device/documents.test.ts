import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { documents } from './documents';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    writeFile: jest.fn(),
    appendFile: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
    mv: jest.fn(),
    ls: jest.fn(),
  },
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/PDF_8271.pdf' })),
}));

it('writes text to a plain path and returns its URL', async () => {
  expect(await documents.writeTextFile('releves.csv', 'a;b')).toBe('file:///cache/releves.csv');
  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith('/cache/releves.csv', 'a;b', 'utf8');
});

it('writes a leading BOM as bytes, once', async () => {
  await documents.writeTextFile('releves.csv', '\ufeffé');

  const [, content, encoding] = BlobUtil.fs.writeFile.mock.lastCall;
  expect([...Buffer.from(content, encoding)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(BlobUtil.fs.appendFile).toHaveBeenLastCalledWith('/cache/releves.csv', 'é', 'utf8');
});

it('prints on white A4 pages', async () => {
  await documents.writePdfFile('releves.pdf', '<p>');

  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
});

it('gives the PDF the requested name', async () => {
  expect(await documents.writePdfFile('releves.pdf', '<p>')).toBe('file:///cache/releves.pdf');
  expect(BlobUtil.fs.mv).toHaveBeenLastCalledWith('/cache/PDF_8271.pdf', '/cache/releves.pdf');
});

it('replaces an earlier PDF of the same name', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(true);

  await documents.writePdfFile('releves.pdf', '<p>');

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/releves.pdf');
});

it('deletes the exports and no other cached file', async () => {
  BlobUtil.fs.unlink.mockClear();
  BlobUtil.fs.ls.mockResolvedValueOnce(['releves.csv', 'photo-a.jpg', 'dossier.pdf']);

  await documents.deleteAllFiles();

  expect(BlobUtil.fs.unlink.mock.calls).toEqual([['/cache/releves.csv'], ['/cache/dossier.pdf']]);
});
