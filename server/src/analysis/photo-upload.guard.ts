import { promisify } from 'node:util';
import {
  BadRequestException,
  type CanActivate,
  type ExecutionContext,
  HttpException,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import type { Request } from 'express';
import multer from 'multer';
import { UploadStorage } from './upload-storage.js';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The photo, the text fields and their multipart headers. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

function createTooLargeException(): PayloadTooLargeException {
  return new PayloadTooLargeException(`photo: exceeds the limit of ${MAX_PHOTO_BYTES} bytes.`, {
    errorCode: 'photo_too_large',
  });
}

function toUploadException(error: Error): HttpException {
  if (error instanceof HttpException) return error;
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createTooLargeException();
  }
  return new BadRequestException(
    `Expected one multipart file in the field photo: ${error.message}.`,
  );
}

/**
 * Reads the multipart field `photo` into memory. It is a guard, because the global interceptors
 * need the file and may repeat everything that follows them.
 */
@Injectable()
export class PhotoUploadGuard implements CanActivate {
  private readonly parseBody = promisify(
    multer({
      storage: new UploadStorage(),
      limits: {
        fileSize: MAX_PHOTO_BYTES,
        files: 1,
        fields: 4,
        fieldSize: 64,
        fieldNestingDepth: 0,
      },
    }).single('photo'),
  );

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (Number(request.header('content-length')) > MAX_BODY_BYTES) throw createTooLargeException();
    await this.parseBody(request, http.getResponse()).catch((error: Error) => {
      throw toUploadException(error);
    });
    return true;
  }
}
