import { Inject, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  InjectThrottlerStorage,
  minutes,
  ThrottlerGuard,
  type ThrottlerModuleOptions,
  type ThrottlerStorage,
} from '@nestjs/throttler';
import { Environment } from '../config/environment';

/** Each instance counts the requests of one IP address to one route. */
export function getThrottlerOptions(name: string, limit: number): ThrottlerModuleOptions {
  return {
    throttlers: [{ name, ttl: minutes(1), limit }],
    errorMessage: (_context, detail) =>
      `request rate must not exceed ${detail.limit} per ${detail.ttl / 1000} seconds`,
  };
}

/** Limits every route. The routes that check a password or a code add the stricter ThrottlerGuard. */
@Injectable()
export class RequestRateGuard extends ThrottlerGuard {
  constructor(
    @Inject(Environment) environment: Environment,
    @InjectThrottlerStorage() storage: ThrottlerStorage,
    reflector: Reflector,
  ) {
    super(getThrottlerOptions('requests', environment.REQUESTS_PER_MINUTE), storage, reflector);
  }
}
