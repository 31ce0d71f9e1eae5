import { type ArgumentsHost, Catch, HttpException, HttpStatus } from '@nestjs/common';
import type { Response } from 'express';
import { ErrorFilter } from '../../http/error.filter.js';
import { ErrorPage } from './error.page.js';
import { readFormValues } from './posted-form.js';
import { renderPage } from './render-page.js';
import type { StaffRequest } from './staff-request.js';
import { RedirectError } from './staff.guard.js';

/** The body parser's errors have a status, and are not an `HttpException`. */
function toException(error: unknown): unknown {
  const { status, message } = Object(error) as { status?: unknown; message: string };
  const isClientError = typeof status === 'number' && status < HttpStatus.INTERNAL_SERVER_ERROR;
  return isClientError && !(error instanceof HttpException)
    ? new HttpException(message, status)
    : error;
}

/** Returns every error under /admin as a page. */
@Catch()
export class PageErrorFilter extends ErrorFilter {
  override catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    this.sendErrorPage(error, http.getRequest(), http.getResponse());
  }

  sendErrorPage(error: unknown, request: StaffRequest, response: Response): void {
    if (error instanceof RedirectError) {
      response.redirect(HttpStatus.SEE_OTHER, error.location);
      return;
    }
    const { statusCode, errorCode } = this.reportError(toException(error), response);
    const values = request.is('urlencoded') ? readFormValues(request) : {};
    const page = (
      <ErrorPage
        statusCode={statusCode}
        errorCode={errorCode}
        postedValues={values}
        url={request.originalUrl}
      />
    );
    response.send(renderPage(request, page));
  }
}
