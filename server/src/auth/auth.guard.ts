import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Public, type AuthenticatedRequest } from './authenticated-request';
import { TokensService } from './tokens.service';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(Public, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const claims = this.tokens.verifyAccessToken(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    request.user = await this.tokens.getSessionUser(claims);
    request.sessionId = claims.sid;
    request.tokenExpiresAtMs = claims.exp * 1000;
    return true;
  }
}
