import type { PhotoFile } from '../../device/photoFiles';
import type { PhotoTransfers, Transfer } from '../../device/photoTransfers';
import { RequestError } from '../api/RequestError';
import type { SessionClient } from '../api/SessionClient';
import type { ErrorCode } from '../api/types';

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: 'INVALID_PHOTO',
  401: 'UNAUTHORIZED',
  404: 'NOT_FOUND',
  413: 'PHOTO_TOO_LARGE',
  429: 'TOO_MANY_REQUESTS',
  503: 'SERVICE_UNAVAILABLE',
};

/** Calls the media routes with the session's token. Every failure is a RequestError. */
export class MediaClient {
  constructor(
    private readonly api: SessionClient,
    private readonly transfers: PhotoTransfers,
  ) {}

  uploadPhoto(photoKey: string, file: PhotoFile): Promise<void> {
    return this.runTransfer('/media', file, transfer =>
      this.transfers.uploadFile(transfer, photoKey),
    );
  }

  downloadPhoto(photoKey: string, file: PhotoFile): Promise<void> {
    return this.runTransfer(`/media/${photoKey}`, file, transfer =>
      this.transfers.downloadFile(transfer),
    );
  }

  private runTransfer(
    path: string,
    file: PhotoFile,
    sendTransfer: (transfer: Transfer) => Promise<number>,
  ): Promise<void> {
    const url = `${this.api.http.apiUrl}${path}`;
    return this.api.runWithAccessToken(async accessToken => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const status = await sendTransfer({ url, headers, file }).catch(error => {
        throw new RequestError(`${path} failed: ${error}`, null, null);
      });
      if (status >= 300) {
        const errorCode = ERROR_CODE_BY_STATUS[status] ?? 'INTERNAL_ERROR';
        throw new RequestError(`${path} failed with status ${status}`, status, errorCode);
      }
    });
  }
}
