import type { InMemoryServer } from '../dev/stand-ins/InMemoryServer';
import { RouteError } from '../dev/stand-ins/routes';
import type { ErrorCode } from '../services/api/types';

/** Makes a route answer with an error. Returns the function that repairs it. */
export function failRoute(
  server: InMemoryServer,
  routeName: string,
  status = 503,
  errorCode: ErrorCode = 'SERVICE_UNAVAILABLE',
) {
  const handleRequest = server.routes[routeName];
  server.routes[routeName] = () => {
    throw new RouteError(status, errorCode);
  };
  return () => {
    server.routes[routeName] = handleRequest;
  };
}
