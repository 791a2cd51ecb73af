import { fileURLToPath } from 'node:url';

import { NestFactory } from '@nestjs/core';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { createNestLogger, createRequestLogger } from './common/logger.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Builds the application from the dependencies that `AppModule.register` takes. */
export async function createApp(dependencies) {
  const { settings, logger } = dependencies;
  const app = await NestFactory.create(AppModule.register(dependencies), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  // Before helmet, whose same-origin resource policy would block these images in webmail.
  app.useStaticAssets(ASSETS_DIRECTORY, { prefix: '/assets', maxAge: '30d' });
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.useBodyParser('json', { limit: '100kb' });
  return app;
}
