import { LOGGER } from './common/logger.js';
import { SETTINGS } from './config/settings.js';
import { TasksService } from './tasks/tasks.service.js';

/** Serves requests and runs tasks until SIGINT or SIGTERM, then finishes those under way. */
export async function startApp(app) {
  const { HOST, PORT } = app.get(SETTINGS);
  const logger = app.get(LOGGER);
  // pg-boss does not await the query that completes a task, so a database outage surfaces here.
  // That task runs again after its timeout.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled rejection'));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.init();
  await app.get(TasksService).startWorkers();
  await app.listen(PORT, HOST);
  logger.info({ url: await app.getUrl() }, 'Listening');
}
