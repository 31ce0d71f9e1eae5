import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { FakeSkinModel } from '../dev/fake-skin-model.js';
import { FakeSmsSender } from '../dev/fake-sms-sender.js';
import { IDEMPOTENCY_KEY_HEADER } from '../src/accounts/idempotency/idempotency-key.js';
import { AppModule } from '../src/app.module.js';
import { loadConfig } from '../src/config/config.js';
import { createLogger } from '../src/http/logging.js';

// Preview mode reads the routes without creating any provider.
const app = await NestFactory.create(
  AppModule.register(
    loadConfig({}),
    {
      smsSender: new FakeSmsSender(),
      skinModel: new FakeSkinModel(),
    },
    createLogger('silent'),
  ),
  { preview: true, logger: ['error'] },
);

const documentConfig = new DocumentBuilder()
  .setTitle('Viço API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'Any other error',
    schema: { $ref: '#/components/schemas/ErrorResponse' },
  })
  .build();

const document = SwaggerModule.createDocument(app, documentConfig, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

document.components = {
  ...document.components,
  parameters: {
    IdempotencyKey: {
      name: IDEMPOTENCY_KEY_HEADER,
      in: 'header',
      required: false,
      description:
        'Applies the write at most once: for 24 hours, a request with the same key, token and ' +
        'values returns the first response. Up to 255 characters; a version 4 UUID without a ' +
        'session. Errors: 422 idempotency_key_reused, 409 idempotency_key_cancelled, ' +
        '409 write_outcome_unknown, 410 write_response_erased.',
      schema: { type: 'string', minLength: 1, maxLength: 255 },
    },
  },
};
for (const { post, put, patch, delete: deletion } of Object.values(document.paths)) {
  for (const operation of [post, put, patch, deletion]) {
    if (!operation || operation.operationId === 'resolveWrite') continue;
    operation.parameters?.push({ $ref: '#/components/parameters/IdempotencyKey' });
  }
}

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
