import { readFile, writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { AppModule } from '../src/app.module.js';
import { FakePushGateway } from './fake-push.gateway.js';

const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url), 'utf8'));

// Preview mode reads the controllers' metadata and instantiates no provider.
const rootModule = AppModule.register({
  settings: {},
  logger: {},
  clock: {},
  PushGateway: FakePushGateway,
});
const app = await NestFactory.create(rootModule, { preview: true, logger: ['error'] });
const document = SwaggerModule.createDocument(
  app,
  new DocumentBuilder()
    .setTitle('Fantail API')
    .setVersion(version)
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .build(),
  { operationIdFactory: (_controllerName, methodName) => methodName },
);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
