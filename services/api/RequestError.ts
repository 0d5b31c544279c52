import type { ErrorCode } from './types';

/** A failed request. It omits the request's headers and body, so no token reaches a crash report. */
export class RequestError extends Error {
  constructor(
    message: string,
    /** null when no response arrived. */
    readonly status: number | null,
    readonly errorCode: ErrorCode | null,
  ) {
    super(message);
  }

  /** True for a 4xx that sending the same request again cannot resolve. */
  get isPermanent(): boolean {
    return (
      this.status !== null &&
      this.status >= 400 &&
      this.status < 500 &&
      ![401, 408, 429].includes(this.status)
    );
  }
}
