import { finished } from 'node:stream';
import {
  BadRequestException,
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request, Response } from 'express';
import { createBusyException } from './photo-errors.js';

const MEBIBYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 10 * MEBIBYTE;

/** The photo and its multipart headers. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

/** The total size of the bodies of all open uploads. */
export const UPLOAD_BUDGET_BYTES = 64 * MEBIBYTE;

// Without a `dest` or `storage` option, multer keeps the file in memory.
const MultipartParser = FileInterceptor('photo', {
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
});

function createTooLargeException(): PayloadTooLargeException {
  return new PayloadTooLargeException(`photo: exceeds the limit of ${MAX_PHOTO_BYTES} bytes.`, {
    errorCode: 'photo_too_large',
  });
}

/** Reads the multipart field `photo` into memory, within a budget that all requests share. */
@Injectable()
export class PhotoUploadInterceptor implements NestInterceptor {
  private readonly parser = new MultipartParser();
  private reservedBytes = 0;

  async intercept(context: ExecutionContext, next: CallHandler) {
    const http = context.switchToHttp();
    // A request that waited for the write lock has already been parsed.
    if (http.getRequest<Request>().file) return next.handle();
    this.reserveMemory(http.getRequest<Request>(), http.getResponse<Response>());
    try {
      return await this.parser.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException) throw createTooLargeException();
      throw new BadRequestException(
        `Expected one multipart file in the field photo: ${(error as Error).message}.`,
      );
    }
  }

  private reserveMemory(request: Request, response: Response): void {
    // A chunked request declares no length, so it may be as large as the limit.
    const bodyBytes = Number(request.header('content-length') ?? MAX_BODY_BYTES);
    if (bodyBytes > MAX_BODY_BYTES) throw createTooLargeException();
    if (this.reservedBytes + bodyBytes > UPLOAD_BUDGET_BYTES) throw createBusyException();

    this.reservedBytes += bodyBytes;
    // Unlike a 'close' listener, `finished` also calls back if the client has already disconnected.
    finished(response, () => (this.reservedBytes -= bodyBytes));
  }
}
