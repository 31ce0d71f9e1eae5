import { promisify } from 'node:util';
import {
  BadRequestException,
  type CanActivate,
  type ExecutionContext,
  PayloadTooLargeException,
  UseGuards,
} from '@nestjs/common';
import type { Response } from 'express';
import multer from 'multer';
import { getStaffRequest } from './staff-request.js';

/** `client_max_body_size` in deploy/nginx.conf must stay above it. */
export const MAX_UPLOAD_MB = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MB * 1024 * 1024;

/** The file, the text fields and their multipart headers. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 16 * 1024;

const parseBody = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
      files: 1,
      fields: 8,
      fieldSize: 256,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

function createTooLargeException(): PayloadTooLargeException {
  return new PayloadTooLargeException(`file: exceeds the limit of ${MAX_UPLOAD_MB} MB.`, {
    errorCode: 'upload_too_large',
  });
}

/** It follows `StaffGuard`, so that only staff can make the server read a file. */
const uploadGuard: CanActivate = {
  async canActivate(context: ExecutionContext) {
    const request = getStaffRequest(context);
    if (Number(request.header('content-length')) > MAX_BODY_BYTES) throw createTooLargeException();
    await parseBody(request, context.switchToHttp().getResponse<Response>()).catch(
      (error: Error) => {
        const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
        throw isTooLarge ? createTooLargeException() : new BadRequestException(error.message);
      },
    );
    return true;
  },
};

/** Reads the multipart field `file` into memory. */
export const AcceptsUpload = () => UseGuards(uploadGuard);
