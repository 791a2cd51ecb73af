// src/main.js with a fixed clock. It sends its URL to the parent process, and exits with it.
import { FakeClock } from '../../../dev/fake-clock.js';
import { createLogger } from '../../../src/common/logger.js';
import { parseSettings } from '../../../src/config/settings.js';
import { createApp } from '../../../src/create-app.js';
import { SocketPushGateway } from '../../../src/realtime/socket-push.gateway.js';
import { startApp } from '../../../src/start-app.js';

process.on('disconnect', () => process.exit(1));

const app = await createApp({
  settings: parseSettings(process.env),
  logger: createLogger('warn'),
  clock: new FakeClock(process.env.CLOCK_TIME),
  PushGateway: SocketPushGateway,
});
await startApp(app);
process.send(await app.getUrl());
