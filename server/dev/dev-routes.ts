import { BlockList } from 'node:net';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';
import { normalizePhone } from '../src/accounts/users/phone.js';
import { addBookingRoutes } from './booking-routes.js';
import { addClinicCodeRoute } from './clinic-code-route.js';
import type { FakeSmsSender } from './fake-sms-sender.js';
import { renderSyntheticFace } from './synthetic-face/render-synthetic-face.js';
import { TEST_CLINIC_CODE, TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

const samplePhotoQuerySchema = z.object({
  tone: z.coerce.number().int().min(1).max(6).optional(),
  exposure: z.coerce.number().min(-8).max(8).optional(),
  faceCount: z.coerce.number().int().min(0).max(3).optional(),
});

function requireLoopback({ socket }: Request, response: Response, next: NextFunction): void {
  const family = socket.remoteFamily === 'IPv6' ? 'ipv6' : 'ipv4';
  if (loopbackAddresses.check(socket.remoteAddress ?? '', family)) next();
  else response.sendStatus(403);
}

/** Routes for the preview panel and the browser tests. */
export function addDevRoutes(app: NestExpressApplication, smsSender: FakeSmsSender): void {
  const router = app.getHttpAdapter().getInstance();
  router.use('/dev', requireLoopback);

  router.get('/dev/sms-codes{/:phone}', (request, response) => {
    const { phone } = request.params;
    const code = smsSender.getLastCode(phone && (normalizePhone(phone) ?? phone));
    response.json({ code: code ?? null });
  });

  router.get('/dev/test-logins', (_request, response) => {
    response.json({ logins: TEST_LOGINS, password: TEST_PASSWORD, clinicCode: TEST_CLINIC_CODE });
  });

  router.get('/dev/sample-photo.jpg', async (request, response) => {
    const query = samplePhotoQuerySchema.safeParse(request.query);
    if (query.success)
      response.attachment('sample-photo.jpg').send(await renderSyntheticFace(query.data));
    else response.status(400).type('text').send(z.prettifyError(query.error));
  });

  addClinicCodeRoute(app);
  addBookingRoutes(app);
}
