import {
  type CallHandler,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  type NestInterceptor,
  StreamableFile,
} from '@nestjs/common';
import type { Response } from 'express';
import { map, of } from 'rxjs';
import { Database } from '../../database/database.js';
import { findOutcome } from '../submissions/submissions.js';
import type { PageResult } from './page-result.js';
import { readPostedForm } from './posted-form.js';
import { renderPage } from './render-page.js';
import { getStaffRequest, type StaffRequest } from './staff-request.js';

function toResponseBody(result: PageResult, request: StaffRequest, response: Response) {
  if (result instanceof StreamableFile) return result;
  if ('location' in result) {
    response.status(HttpStatus.SEE_OTHER).location(result.location);
    return '';
  }
  // Nest presets 201 for POST. A handler may have set a more exact status.
  if (response.statusCode === HttpStatus.CREATED) response.status(HttpStatus.UNPROCESSABLE_ENTITY);
  return renderPage(request, result);
}

/** Renders a `PageResult`. A form that was already applied gets its first outcome, and runs no handler. */
@Injectable()
export class PageInterceptor implements NestInterceptor {
  constructor(private readonly database: Database) {}

  intercept(context: ExecutionContext, next: CallHandler<PageResult>) {
    const request = getStaffRequest(context);
    const response = context.switchToHttp().getResponse<Response>();
    const isStaffForm = request.method === 'POST' && request.staffSession;
    const outcome = isStaffForm && findOutcome(this.database, readPostedForm(request).submission);
    const results = outcome ? of<PageResult>(outcome) : next.handle();
    return results.pipe(map((result) => toResponseBody(result, request, response)));
  }
}
