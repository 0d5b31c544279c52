import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { PhotoTransfers, Transfer } from '../device/photoTransfers';
import type { FakePhotoFiles } from './FakePhotoFiles';

/** Sends photos through httpAdapter, so they reach the same server and network as other requests. */
export class FakePhotoTransfers implements PhotoTransfers {
  constructor(
    private readonly files: FakePhotoFiles,
    private readonly httpAdapter: AxiosAdapter,
  ) {}

  async uploadFile(transfer: Transfer, photoKey: string) {
    const data = new FormData();
    data.append('photoKey', photoKey);
    data.append('file', new Blob([this.files.readFile(transfer.file)]));
    return (await this.sendRequest(transfer, { method: 'POST', data })).status;
  }

  async downloadFile(transfer: Transfer) {
    const { status, data } = await this.sendRequest(transfer, { responseType: 'arraybuffer' });
    if (status === 200) {
      this.files.writeFile(transfer.file, new Uint8Array(data));
    }
    return status;
  }

  private async sendRequest({ url, headers }: Transfer, config: AxiosRequestConfig) {
    const { origin, pathname } = new URL(url);
    try {
      return await axios.request({
        ...config,
        baseURL: origin,
        url: pathname,
        headers,
        adapter: this.httpAdapter,
      });
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        return error.response;
      }
      throw error;
    }
  }
}
