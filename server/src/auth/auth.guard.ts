import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { EntityManager } from 'typeorm';
import { getActiveUser } from '../users/active-user';
import { Public, type AuthenticatedRequest } from './authenticated-request';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
    private readonly manager: EntityManager,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(Public, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const claims = this.tokens.verifyAccessToken(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    request.user = await getActiveUser(this.manager, claims.sub);
    request.sessionId = claims.sid;
    request.tokenExpiresAtMs = claims.exp * 1000;
    return true;
  }
}
