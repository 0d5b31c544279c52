import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { getFilePath, photoFiles, type PhotoFile } from './photoFiles';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  file: PhotoFile;
}

/** Each method resolves with the HTTP status, and rejects when no complete response arrives. */
export interface PhotoTransfers {
  /** Posts the multipart fields `photoKey` and `file`. */
  uploadFile(transfer: Transfer, photoKey: string): Promise<number>;
  /** Creates the file only when the status is 200. */
  downloadFile(transfer: Transfer): Promise<number>;
}

const TRANSFER_TIMEOUT_MS = 120_000;

/** The library's own timeout does not apply to the body of a download on Android. */
async function waitForStatus(request: StatefulPromise<FetchBlobResponse>): Promise<number> {
  const timer = setTimeout(() => request.cancel(), TRANSFER_TIMEOUT_MS);
  try {
    return (await request).info().status;
  } finally {
    clearTimeout(timer);
  }
}

export const photoTransfers: PhotoTransfers = {
  uploadFile: ({ url, headers, file }, photoKey) =>
    waitForStatus(
      BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS }).fetch(
        'POST',
        url,
        { ...headers, 'Content-Type': 'multipart/form-data' },
        [
          { name: 'photoKey', data: photoKey },
          {
            name: 'file',
            filename: 'photo.jpg',
            type: 'image/jpeg',
            data: BlobUtil.wrap(getFilePath(file)),
          },
        ],
      ),
    ),

  async downloadFile({ url, headers, file }) {
    // The library also writes error bodies and interrupted responses to the path.
    const partialFile = { ...file, name: `${file.name}.part` };
    const path = getFilePath(partialFile);
    try {
      const status = await waitForStatus(BlobUtil.config({ path }).fetch('GET', url, headers));
      if (status === 200) {
        await BlobUtil.fs.mv(path, getFilePath(file));
      }
      return status;
    } finally {
      await photoFiles.deleteFile(partialFile);
    }
  },
};
