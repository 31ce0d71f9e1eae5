import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** The language negotiated from `Accept-Language`; Brazilian Portuguese by default. */
export const RequestLanguage = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const request = context.switchToHttp().getRequest<Request>();
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
});
