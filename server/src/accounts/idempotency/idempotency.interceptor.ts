import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom } from 'rxjs';
import { ServesStaff } from '../../common/decorators/access.decorators.js';
import { Database } from '../../database/database.js';
import { isReadRequest } from '../../http/is-read-request.js';
import type { AuthenticatedRequest } from '../users/authenticated-user.js';
import { IdempotencyKey } from './idempotency-key.js';
import { IdempotencyController } from './idempotency.controller.js';
import { eraseStoredResponses } from './idempotency.queries.js';
import { IdempotencyService } from './idempotency.service.js';

/**
 * Applies `Idempotency-Key` to every write route of the API. It must be the outermost interceptor, so that it
 * stores a response as the client receives it.
 */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(
    private readonly database: Database,
    private readonly idempotency: IdempotencyService,
    private readonly reflector: Reflector,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    if (isReadRequest(request) || context.getClass() === IdempotencyController)
      return next.handle();
    if (this.reflector.get(ServesStaff, context.getClass())) return next.handle();

    const runHandler = async () => {
      await this.eraseResponsesBeforeDeletion(request);
      return lastValueFrom(next.handle());
    };
    const key = IdempotencyKey.findInRequest(request);
    if (!key) return from(runHandler());
    key.assertValid();
    return from(this.idempotency.runOnce(key, key.computeFingerprint(request), runHandler));
  }

  /** Any earlier response may repeat the data that a DELETE request removes. */
  private async eraseResponsesBeforeDeletion({ method, user }: AuthenticatedRequest) {
    if (method !== 'DELETE' || !user) return;
    await this.database.runWhenWritable(() => eraseStoredResponses(this.database, user.id));
  }
}
