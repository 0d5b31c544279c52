import { createAppServices, type AppServices } from '../bootstrap/createAppServices';
import type { RowChange } from '../services/sync/pendingOp';
import type { FakeDevice } from './FakeDevice';

/** The app's services on one device, without React. */
export class HeadlessApp<Device extends FakeDevice = FakeDevice> {
  services!: AppServices;

  constructor(
    readonly device: Device,
    private readonly apiUrl = 'http://in-memory.test',
  ) {}

  get session() {
    return this.services.session.store.getState();
  }

  get user() {
    if (this.session.status !== 'signedIn') {
      throw new Error(`session status must be signedIn, received ${this.session.status}`);
    }
    return this.session.userServices;
  }

  get records() {
    return this.user.recordsStore.getState();
  }

  get syncState() {
    return this.user.syncStore.getState();
  }

  /** Starts the app, or restarts it, and waits for its first sync attempt. */
  async startApp() {
    this.stopApp();
    this.services = createAppServices(this.device, { apiUrl: this.apiUrl });
    await this.services.sessionRestored;
    if (this.session.status === 'signedIn') {
      await this.runSync();
    }
    return this;
  }

  stopApp() {
    if (this.services && this.session.status === 'signedIn') {
      this.user.stopServices();
    }
  }

  runSync() {
    return this.user.sync.requestSync();
  }

  /** Saves changes and waits for the sync attempt that follows. */
  async saveChanges(...changes: RowChange[]) {
    await this.user.writer.saveChanges(changes);
    await this.runSync();
  }
}
