import { Clock } from '../common/clock.js';
import { createLogger } from '../common/logger.js';
import { idSchema } from '../common/schemas.js';
import { parseSettings } from '../config/settings.js';
import { createApp } from '../create-app.js';
import { DeletionService } from '../privacy/deletion.service.js';
import { SocketPushGateway } from '../realtime/socket-push.gateway.js';
import { runCommand } from './run-command.js';

await runCommand(async (commandArguments) => {
  const { data: userId } = idSchema.safeParse(commandArguments[0]);
  if (!userId || commandArguments.length !== 1) {
    throw new Error('Usage: npm run account:delete -- USER_ID');
  }
  const app = await createApp({
    settings: parseSettings(process.env),
    logger: createLogger('warn'),
    clock: new Clock(),
    PushGateway: SocketPushGateway,
  });
  await app.init();
  await app.get(DeletionService).deleteAccount(userId);
  await app.close();
  console.log(`User ${userId} is deleted. The next purge removes their data.`);
});
