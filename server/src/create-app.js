import { NestFactory } from '@nestjs/core';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { createNestLogger, createRequestLogger } from './common/logger.js';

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
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.useBodyParser('json', { limit: '100kb' });
  return app;
}
