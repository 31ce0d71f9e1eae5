import { finished } from 'node:stream';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Response } from 'express';

/** An `AbortSignal` that aborts when the client disconnects before the response is sent. */
export const DisconnectSignal = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const controller = new AbortController();
  finished(context.switchToHttp().getResponse<Response>(), (error) => {
    if (error) controller.abort();
  });
  return controller.signal;
});
