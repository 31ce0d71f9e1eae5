import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { from, switchMap } from 'rxjs';
import { isReadRequest } from '../http/is-read-request.js';
import { CatalogService } from './catalog.service.js';

/**
 * Holds a write until the product cache is full. Many writes plan a routine, and one that followed
 * an import would otherwise parse the whole catalogue without yielding. It must come after
 * `WriteLockInterceptor`, so that it also runs for a write that has waited for the import.
 */
@Injectable()
export class PreloadInterceptor implements NestInterceptor {
  constructor(private readonly catalog: CatalogService) {}

  intercept(context: ExecutionContext, next: CallHandler) {
    if (isReadRequest(context.switchToHttp().getRequest<Request>())) return next.handle();
    return from(this.catalog.preloadProducts()).pipe(switchMap(() => next.handle()));
  }
}
