import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { photoFiles } from './photoFiles';
import { photoTransfers } from './photoTransfers';

const mockPaths = new Set();

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    lstat: jest.fn(),
    exists: async path => mockPaths.has(path),
    unlink: async path => mockPaths.delete(path),
    mv: async (source, destination) => mockPaths.delete(source) && mockPaths.add(destination),
  },
}));

beforeEach(() => mockPaths.clear());

describe('photoFiles', () => {
  const file = { directory: 'documents', name: 'a.jpg' };
  const format = { maxEdgePx: 1600, quality: 0.7 };

  beforeEach(() =>
    ImageResizer.createResizedImage.mockImplementation(async () => {
      mockPaths.add('/cache/resized.jpg');
      return { path: '/cache/resized.jpg', uri: 'file:///cache/resized.jpg' };
    }),
  );

  it('passes the quality as a percentage, and neither enlarges nor keeps metadata', async () => {
    await photoFiles.writeJpeg('file:///tmp/a.heic', format, file);

    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///tmp/a.heic',
      1600,
      1600,
      'JPEG',
      70,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('moves the resized image out of the cache directory', async () => {
    await photoFiles.writeJpeg('file:///tmp/a.heic', format, file);

    expect(await photoFiles.findFileUri(file)).toBe('file:///documents/photo-a.jpg');
  });

  it('finds no URI for a missing file', async () => {
    expect(await photoFiles.findFileUri(file)).toBeNull();
  });

  it('lists only photos in the cache directory, with numeric sizes', async () => {
    BlobUtil.fs.lstat.mockResolvedValue([
      { filename: 'photo-a.jpg', size: '2048', lastModified: '1000' },
      { filename: 'report.pdf', size: '1', lastModified: '1' },
    ]);

    expect(await photoFiles.listCachedFiles()).toEqual([
      { directory: 'cache', name: 'a.jpg', byteCount: 2048, modifiedAtMs: 1000 },
    ]);
  });
});

describe('photoTransfers', () => {
  const transfer = {
    url: 'https://api.test/media',
    headers: { Authorization: 'Bearer token' },
    file: { directory: 'cache', name: 'a.jpg' },
  };

  /** Like the library, writes the body whatever the status. A null status never answers. */
  function mockResponse(status: number | null) {
    const fetch = jest.fn(() => {
      let cancel;
      const response = new Promise((resolve, reject) => {
        cancel = () => reject(new Error('canceled'));
        if (status !== null) {
          resolve({ info: () => ({ status }) });
        }
      });
      return Object.assign(response, { cancel });
    });
    BlobUtil.config.mockImplementation(({ path }) => {
      mockPaths.add(path);
      return { fetch };
    });
    return fetch;
  }

  it('uploads the key and the plain path as multipart fields', async () => {
    const fetch = mockResponse(201);

    await photoTransfers.uploadFile(transfer, 'key');

    expect(fetch.mock.lastCall).toMatchObject([
      'POST',
      'https://api.test/media',
      { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
      [
        { name: 'photoKey', data: 'key' },
        { name: 'file', data: 'ReactNativeBlobUtil-file:///cache/photo-a.jpg' },
      ],
    ]);
  });

  it('resolves with the status of a refused upload', async () => {
    mockResponse(413);

    expect(await photoTransfers.uploadFile(transfer, 'key')).toBe(413);
  });

  it.each([
    [200, ['/cache/photo-a.jpg']],
    [404, []],
  ])('leaves after a download with status %i the files %j', async (status, expected) => {
    mockResponse(status);

    await photoTransfers.downloadFile(transfer);

    expect([...mockPaths]).toEqual(expected);
  });

  it('cancels a stalled download and deletes its partial file', async () => {
    mockResponse(null);
    const download = photoTransfers.downloadFile(transfer);

    jest.advanceTimersByTime(120_000);

    await expect(download).rejects.toThrow('canceled');
    expect([...mockPaths]).toEqual([]);
  });
});
