import type { Response } from 'express';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { formatCount } from '../ui/format.js';

/** Gives `response` the status of a limit's error, and returns its text. Rethrows any other error. */
export function describeWait(error: unknown, response: Response): string {
  if (!(error instanceof RetryLaterException)) throw error;
  response.status(error.getStatus()).setHeader('Retry-After', error.retryAfterSeconds);
  const wait = formatCount(Math.ceil(error.retryAfterSeconds / 60), 'minuto');
  return `Foram muitas tentativas com a senha errada. Tente de novo em ${wait}.`;
}
