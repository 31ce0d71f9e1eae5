import { BadRequestException, Controller, Post, Req } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import { Public } from '../../common/decorators/access.decorators.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import { IDEMPOTENCY_KEY_HEADER, IdempotencyKey } from './idempotency-key.js';
import { type WriteResolution, writeResolutionSchema } from './idempotency.schema.js';
import { IdempotencyService } from './idempotency.service.js';

@Controller('writes')
export class IdempotencyController {
  constructor(private readonly idempotency: IdempotencyService) {}

  @Post('resolve')
  @Public()
  @LimitAuthRequests()
  @ApiHeader({
    name: IDEMPOTENCY_KEY_HEADER,
    required: true,
    description:
      'The key of the write to resolve. Send the Authorization header of that write too.',
  })
  @Responds(writeResolutionSchema)
  @FailsWith({ 401: ['invalid_session'], 429: ['too_many_requests'] })
  resolveWrite(@Req() request: Request): Promise<WriteResolution> {
    const key = IdempotencyKey.findInRequest(request);
    if (!key) throw new BadRequestException(`${IDEMPOTENCY_KEY_HEADER}: required.`);
    key.assertValid();
    return this.idempotency.resolveWrite(key);
  }
}
