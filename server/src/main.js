import { runCommand } from './commands/run-command.js';
import { Clock } from './common/clock.js';
import { createLogger } from './common/logger.js';
import { parseSettings } from './config/settings.js';
import { createApp } from './create-app.js';
import { SocketPushGateway } from './realtime/socket-push.gateway.js';
import { startApp } from './start-app.js';

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  await startApp(
    await createApp({ settings, logger, clock: new Clock(), PushGateway: SocketPushGateway }),
  );
});
