import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { User } from '../users/entities/user.entity';

export interface AuthenticatedRequest extends Request {
  user: User;
  sessionId: string;
  tokenExpiresAtMs: number;
}

/** Exempts a route from AuthGuard. */
export const Public = Reflector.createDecorator<void, boolean>({ transform: () => true });

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
