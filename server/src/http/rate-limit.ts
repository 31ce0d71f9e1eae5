import { applyDecorators, type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { UseGuards } from '@nestjs/common';
import { hours, minutes, SkipThrottle, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { ThrottlerLimitDetail } from '@nestjs/throttler';
import { CONFIG, type Config } from '../config/config.js';
import { RetryLaterException } from './retry-later.exception.js';

export const rateLimitModule = ThrottlerModule.forRootAsync({
  inject: [CONFIG],
  useFactory: (config: Config) => ({
    setHeaders: false,
    // One count per client across all of a limit's routes, not one per route.
    generateKey: (_context, tracker, name) => `${name}:${tracker}`,
    throttlers: [
      { name: 'auth', ttl: minutes(1), limit: config.AUTH_REQUESTS_PER_MINUTE },
      {
        name: 'analysis',
        ttl: hours(1),
        limit: config.ANALYSES_PER_HOUR,
        getTracker: (request) => request.user.id,
      },
    ],
  }),
});

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ): never {
    throw new RetryLaterException({
      status: HttpStatus.TOO_MANY_REQUESTS,
      errorCode: 'too_many_requests',
      message: `The limit of ${detail.limit} requests in ${detail.ttl / 1000} s was exceeded.`,
      retryAfterSeconds: detail.timeToBlockExpire,
    });
  }
}

/** Applies `AUTH_REQUESTS_PER_MINUTE` per client address. */
export const LimitAuthRequests = () =>
  applyDecorators(UseGuards(RateLimitGuard), SkipThrottle({ analysis: true }));

/** Applies `ANALYSES_PER_HOUR` per account. */
export const LimitAnalyses = () =>
  applyDecorators(UseGuards(RateLimitGuard), SkipThrottle({ auth: true }));
