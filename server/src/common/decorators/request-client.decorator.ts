import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';
import type { Language } from '../language.js';
import { getRequestLanguage } from './request-language.decorator.js';

export interface Client {
  /** The address, or for IPv6 its subnet, within which one client can change address. */
  address: string;
  language: Language;
}

export const RequestClient = createParamDecorator(
  (_: unknown, context: ExecutionContext): Client => {
    const request = context.switchToHttp().getRequest<Request>();
    return { address: normalizeIp(request.ip ?? ''), language: getRequestLanguage(request) };
  },
);
