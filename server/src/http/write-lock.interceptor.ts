import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { from, lastValueFrom } from 'rxjs';
import { Database } from '../database/database.js';
import { isReadRequest } from './is-read-request.js';

/**
 * Makes a request wait for another process's write lock without blocking the event loop. It may run
 * the handler and its route's own interceptors more than once; see `Database.runWhenWritable`.
 */
@Injectable()
export class WriteLockInterceptor implements NestInterceptor {
  constructor(private readonly database: Database) {}

  intercept(context: ExecutionContext, next: CallHandler) {
    if (isReadRequest(context.switchToHttp().getRequest<Request>())) return next.handle();
    return from(this.database.runWhenWritable(() => lastValueFrom(next.handle())));
  }
}
