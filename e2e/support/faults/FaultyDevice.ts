import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { FakeClock } from '../../../test-utils/FakeClock';
import { FakeDevice } from '../../../test-utils/FakeDevice';
import type { FakeStorage } from '../../../test-utils/FakeStorage';

export interface Faults {
  isOnline: boolean;
  /** What happens to each of the next requests. Later ones succeed. */
  requestFaults: ('none' | 'lostRequest' | 'lostResponse')[];
  /** The app crashes once it has made this many storage writes. */
  writeCountBeforeCrash: number;
}

export const NO_FAULTS: Faults = {
  isOnline: true,
  requestFaults: [],
  writeCountBeforeCrash: Infinity,
};

/** Reaches the real server through injected faults. After a crash, every write and request fails. */
export class FaultyDevice extends FakeDevice {
  hasCrashed = false;
  private faults = structuredClone(NO_FAULTS);

  constructor(now: string) {
    super(new FakeClock(now), config => this.sendRequest(config));
  }

  setFaults(faults: Faults) {
    this.faults = structuredClone(faults);
    this.hasCrashed = false;
    this.setOnline(faults.isOnline);
  }

  override openStorage(name: string): FakeStorage {
    const storage = super.openStorage(name);
    return Object.assign(Object.create(storage), {
      setMany: (entries: Record<string, string>) => this.runWrite(() => storage.setMany(entries)),
      removeMany: (keys: string[]) => this.runWrite(() => storage.removeMany(keys)),
    });
  }

  private async runWrite(write: () => Promise<void>) {
    this.hasCrashed ||= this.faults.writeCountBeforeCrash-- === 0;
    if (this.hasCrashed) {
      throw new Error('The app has crashed');
    }
    await write();
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const fault = this.faults.requestFaults.shift();
    if (fault === 'lostRequest' || this.hasCrashed) {
      throw new AxiosError('Network Error');
    }
    const response = axios.getAdapter('http')(config);
    await Promise.allSettled([response]);
    if (fault === 'lostResponse' || this.hasCrashed) {
      throw new AxiosError('Network Error');
    }
    return response;
  }
}
