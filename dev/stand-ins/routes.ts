import type { ErrorCode, User } from '../../services/api/types';
import type { InMemoryServer } from './InMemoryServer';

export interface RouteRequest {
  server: InMemoryServer;
  /** Throws a 401 when the request has no valid token. */
  getUser(): User;
  getBody<Body>(): Body;
  query: Record<string, unknown>;
}

/** Handlers keyed by method and path. A handler returns the response body or throws a RouteError. */
export type Routes = Record<string, (request: RouteRequest) => unknown>;

export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: ErrorCode,
  ) {
    super(errorCode);
  }
}
