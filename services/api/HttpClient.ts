import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { RequestError } from './RequestError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;

export class HttpClient {
  private readonly axios: AxiosInstance;

  constructor(
    readonly apiUrl: string,
    adapter: AxiosAdapter,
  ) {
    this.axios = axios.create({
      baseURL: apiUrl,
      adapter,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  /** Returns the response body, or throws a RequestError. */
  async sendRequest<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
    try {
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      return (await this.axios.request<Body>({ ...config, headers })).data;
    } catch (error) {
      if (!isAxiosError<Schemas['ErrorResponseDto'] | undefined>(error)) {
        throw error;
      }
      throw new RequestError(
        `${config.url} failed: ${error.message}`,
        error.response?.status ?? null,
        error.response?.data?.errorCode ?? null,
      );
    }
  }
}
