import type { AxiosRequestConfig } from 'axios';
import type { Keychain } from '../../device/keychain';
import type { HttpClient } from './HttpClient';
import { RequestError } from './RequestError';
import type { ErrorCode, Session } from './types';

function isUnauthorized(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status === 401;
}

/** Sends requests as one signed-in user. Each sign-in has its own, so a queue never uses another user's token. */
export class SessionClient {
  private renewal: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    readonly http: HttpClient,
    private readonly keychain: Keychain,
    public session: Session,
    private readonly onRevoked: (errorCode: ErrorCode) => void,
  ) {}

  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.runWithAccessToken(accessToken => this.http.sendRequest<Body>(config, accessToken));
  }

  /** Calls request, and once more with renewed tokens if it throws a 401 RequestError. */
  async runWithAccessToken<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = this.session;
    try {
      return await request(accessToken);
    } catch (error) {
      if (!isUnauthorized(error) || this.isClosed) {
        throw error;
      }
    }
    if (accessToken === this.session.accessToken) {
      this.renewal ??= this.renewTokens().finally(() => {
        this.renewal = null;
      });
      await this.renewal;
    }
    return request(this.session.accessToken);
  }

  /** Stops a request that is still in flight from writing to the keychain after the sign-out. */
  closeSession(): void {
    this.isClosed = true;
  }

  private async renewTokens(): Promise<void> {
    try {
      const session = await this.http.sendRequest<Session>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: this.session.refreshToken },
      });
      if (!this.isClosed) {
        await this.keychain.writeSecret(JSON.stringify(session));
        this.session = session;
      }
    } catch (error) {
      if (isUnauthorized(error) && !this.isClosed) {
        this.onRevoked(error.errorCode ?? 'UNAUTHORIZED');
      }
      throw error;
    }
  }
}
