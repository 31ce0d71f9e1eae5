import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { FakeSkinModel } from '../dev/fake-skin-model.js';
import { FakeSmsSender } from '../dev/fake-sms-sender.js';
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
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
