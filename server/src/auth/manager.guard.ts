import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { assertManager } from '../sync/write-rules';
import type { AuthenticatedRequest } from './authenticated-request';

/** Restricts a route to managers. It runs after the global AuthGuard, which sets request.user. */
@Injectable()
export class ManagerGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    assertManager(context.switchToHttp().getRequest<AuthenticatedRequest>().user);
    return true;
  }
}
