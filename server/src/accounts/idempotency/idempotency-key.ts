import { createHmac } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { BadRequestException } from '@nestjs/common';
import type { Request } from 'express';
import { configure } from 'safe-stable-stringify';
import { z } from 'zod';
import { decryptBytes, encryptBytes } from '../../common/encryption.js';
import { readBearerToken } from '../auth/bearer-token.js';

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

const MAX_KEY_LENGTH = 255;

// No schema accepts a deeper body, and an unlimited depth would overflow the stack.
const stringifySorted = configure({ maximumDepth: 16 });

/**
 * A request's key together with its bearer token. The record's id, the fingerprint and the cipher
 * key are all HMACs under that pair, so a stored record is useless to anyone but its client.
 */
export class IdempotencyKey {
  readonly recordId: string;

  private constructor(
    private readonly value: string,
    readonly token: string | undefined,
  ) {
    this.recordId = this.createHmac('id').digest('hex');
  }

  static findInRequest(request: Request): IdempotencyKey | undefined {
    const value = request.header(IDEMPOTENCY_KEY_HEADER);
    return value === undefined ? undefined : new IdempotencyKey(value, readBearerToken(request));
  }

  assertValid(): void {
    // Without a token the key is the only secret, and its response may hold a session.
    if (this.token === undefined && !z.uuidv4().safeParse(this.value).success) {
      throw new BadRequestException(
        `${IDEMPOTENCY_KEY_HEADER}: expected a version 4 UUID on a request without a session.`,
      );
    }
    if (this.value === '' || this.value.length > MAX_KEY_LENGTH) {
      throw new BadRequestException(
        `${IDEMPOTENCY_KEY_HEADER}: expected 1 to ${MAX_KEY_LENGTH} characters.`,
      );
    }
  }

  /** Covers the method, the URL, the fields in any order and an uploaded file. */
  computeFingerprint({ method, originalUrl, body, file }: Request): string {
    return this.createHmac('fingerprint')
      .update(stringifySorted([method, originalUrl, body]) ?? '')
      .update(file?.buffer ?? '')
      .digest('hex');
  }

  encryptResponse(body: unknown): Buffer {
    return encryptBytes(this.createHmac('response').digest(), deflateRawSync(JSON.stringify(body)));
  }

  decryptResponse(bytes: Buffer): unknown {
    const compressedBody = decryptBytes(this.createHmac('response').digest(), bytes);
    return JSON.parse(inflateRawSync(compressedBody).toString());
  }

  private createHmac(purpose: string) {
    return createHmac('sha256', `${this.token ?? ''} ${this.value}`).update(`${purpose} `);
  }
}
