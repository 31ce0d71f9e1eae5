import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { REQUEST_TIMEOUT_MS } from './limits.js';

/**
 * Express replaces the prototype of every request and response, which defeats V8's caches and
 * costs a quarter of a small request's CPU time. This server creates them with that prototype.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    super.initHttpServer(options);
    const express = this.getInstance<Express>();
    class ExpressRequest extends IncomingMessage {}
    class ExpressResponse extends ServerResponse<ExpressRequest> {}
    express.request = Object.setPrototypeOf(ExpressRequest.prototype, express.request);
    express.response = Object.setPrototypeOf(ExpressResponse.prototype, express.response);

    const serverOptions = {
      IncomingMessage: ExpressRequest,
      ServerResponse: ExpressResponse as typeof ServerResponse,
      headersTimeout: REQUEST_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    };
    this.setHttpServer(createServer(serverOptions, express));
  }
}
