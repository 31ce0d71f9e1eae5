import {
  type HttpException,
  HttpStatus,
  UnprocessableEntityException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { RetryLaterException } from '../http/retry-later.exception.js';
import { MAX_PHOTO_PIXEL_COUNT, type SkinModelResult } from '../skin-model/skin-model.js';

const BUSY_RETRY_AFTER_SECONDS = 5;

const DECODE_FAILURE_MESSAGES = {
  photo_not_jpeg: 'photo: expected a JPEG file.',
  photo_corrupt: 'photo: the JPEG data is truncated or corrupt.',
  photo_too_many_pixels: `photo: exceeds the limit of ${MAX_PHOTO_PIXEL_COUNT} pixels.`,
};

export function createBusyException(): RetryLaterException {
  return new RetryLaterException({
    status: HttpStatus.SERVICE_UNAVAILABLE,
    errorCode: 'analysis_busy',
    message: 'The analysis queue is full.',
    retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
  });
}

export function toHttpException(
  result: Exclude<SkinModelResult, { status: 'measured' }>,
): HttpException {
  if (result.status === 'queue_full') return createBusyException();
  const options = { errorCode: result.reason };
  if (result.status === 'retake') {
    const message = `photo: failed the quality check ${result.reason}.`;
    return new UnprocessableEntityException(message, options);
  }
  const message = DECODE_FAILURE_MESSAGES[result.reason];
  return result.reason === 'photo_not_jpeg'
    ? new UnsupportedMediaTypeException(message, options)
    : new UnprocessableEntityException(message, options);
}
