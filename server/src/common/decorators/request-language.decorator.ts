import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Language } from '../language.js';

/** The language negotiated from `Accept-Language`; Brazilian Portuguese by default. */
export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
}

export const RequestLanguage = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getRequestLanguage(context.switchToHttp().getRequest<Request>()),
);
