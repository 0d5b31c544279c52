import type { Device } from '../device/Device';
import type { HttpClient } from '../services/api/HttpClient';
import { SessionClient } from '../services/api/SessionClient';
import type { ErrorCode, Schemas, Session } from '../services/api/types';
import type { AppClock } from '../services/AppClock';
import { isPhotoUnsent } from '../services/photos/photoRetention';
import type { JsonStorage } from '../services/storage/JsonStorage';
import { createSessionStore, type UnsentQueue } from '../stores/sessionStore';
import { eraseUserData } from './eraseUserData';
import { startUserServices, type UserServices } from './startUserServices';

const UNSENT_QUEUES_KEY = 'unsentQueues';

/** Returns null when everything is sent. The name is read from the rows, which follow a rename. */
function getUnsentQueue({
  api,
  userId,
  queue,
  photos,
  recordsStore,
}: UserServices): UnsentQueue | null {
  const { users } = recordsStore.getState().rows;
  const { displayName } = users.find(user => user.id === userId) ?? api.session.user;
  const operationCount = queue.operations.length;
  const photoCount = photos.captured.photos.filter(isPhotoUnsent).length;
  return operationCount + photoCount > 0
    ? { userId, displayName, operationCount, photoCount }
    : null;
}

/** Starts a user's services at sign-in and stops them at sign-out. */
export class SessionManager {
  readonly store = createSessionStore();
  private unsentQueues: UnsentQueue[] = [];

  constructor(
    private readonly device: Device,
    private readonly http: HttpClient,
    private readonly clock: AppClock,
    private readonly appStorage: JsonStorage,
  ) {}

  /** Opens the stored session without any request. A failure becomes the store's error state. */
  async restoreSession(): Promise<void> {
    try {
      const [secret, unsentQueues] = await Promise.all([
        this.device.keychain.readSecret(),
        this.appStorage.readValue<UnsentQueue[]>(UNSENT_QUEUES_KEY),
        this.clock.loadOffset(),
      ]);
      this.unsentQueues = unsentQueues ?? [];
      if (secret) {
        await this.openSession(JSON.parse(secret));
      } else {
        this.showSignIn(null);
      }
    } catch (error) {
      this.device.crashReports.reportError(error);
      this.store.setState({ status: 'error', error }, true);
    }
  }

  signIn(credentials: Schemas['SignInDto']): Promise<void> {
    return this.requestSession('/auth/login', credentials);
  }

  signUp(account: Schemas['SignUpDto']): Promise<void> {
    return this.requestSession('/auth/signup', account);
  }

  resetPassword(reset: Schemas['PasswordResetDto']): Promise<void> {
    return this.requestSession('/auth/reset-password', reset);
  }

  /** Ends the session and keeps its queue. revocationCode is set when the server ended it. */
  async signOut(revocationCode: ErrorCode | null = null): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn') {
      return;
    }
    const { userServices } = state;
    await this.closeSession(userServices, getUnsentQueue(userServices));
    this.showSignIn(revocationCode);
    // Signing out works offline: the phone has deleted the only copy of the token either way.
    await Promise.allSettled([
      this.http.sendRequest({
        method: 'POST',
        url: '/auth/logout',
        data: { refreshToken: userServices.api.session.refreshToken },
      }),
    ]);
  }

  /** Signs out of an account that the server has deleted, and removes its data from the phone. */
  async eraseAccount(userServices: UserServices): Promise<void> {
    await this.closeSession(userServices, null);
    await eraseUserData(userServices).catch(this.device.crashReports.reportError);
    this.showSignIn(null);
  }

  private async closeSession(
    { api, userId, stopServices }: UserServices,
    unsentQueue: UnsentQueue | null,
  ): Promise<void> {
    api.closeSession();
    stopServices();
    const otherQueues = this.unsentQueues.filter(unsent => unsent.userId !== userId);
    this.unsentQueues = unsentQueue ? [...otherQueues, unsentQueue] : otherQueues;
    this.device.crashReports.setUser(null);
    await Promise.all([
      this.device.keychain.deleteSecret(),
      this.appStorage.writeValues({ [UNSENT_QUEUES_KEY]: this.unsentQueues }),
    ]).catch(this.device.crashReports.reportError);
  }

  private async requestSession(url: string, data: object): Promise<void> {
    const session = await this.http.sendRequest<Session>({ method: 'POST', url, data });
    await this.device.keychain.writeSecret(JSON.stringify(session));
    await this.openSession(session);
  }

  private async openSession(session: Session): Promise<void> {
    const api = new SessionClient(this.http, this.device.keychain, session, errorCode =>
      this.signOut(errorCode),
    );
    const userServices = await startUserServices(this.device, this.clock, api);
    this.device.crashReports.setUser({ id: session.user.id, role: session.user.role });
    this.store.setState({ status: 'signedIn', userServices }, true);
  }

  private showSignIn(revocationCode: ErrorCode | null): void {
    this.store.setState(
      { status: 'signedOut', revocationCode, unsentQueues: this.unsentQueues },
      true,
    );
  }
}
