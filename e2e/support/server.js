import '../../server/dev/register-swc.js';

// Node loads static imports before it runs the line above, so the server's modules are imported
// dynamically. Tests import them from this file.

export const { createTemporaryDatabase, dropDatabase } =
  await import('../../server/dev/databases.js');
export const { allowBrowserPreview } = await import('../../server/dev/demo-routes.js');
export const { runCommand } = await import('../../server/src/commands/run-command.js');
export const { Database } = await import('../../server/src/database/database.js');
export const { migrateDatabase } = await import('../../server/src/migrate-database.js');
export const { SocketPushGateway } =
  await import('../../server/src/realtime/socket-push.gateway.js');
export const { Queue } = await import('../../server/src/tasks/queues.js');
export const { TasksService } = await import('../../server/src/tasks/tasks.service.js');
export const { createVerifier } = await import('../../server/src/users/create-verifier.js');
export const { readBody } = await import('../../server/test/support/api-client.js');
export const { reloadApplication } = await import('../../server/test/support/applications.js');
export const { applyForJob, bookTeacher, inviteTeacher, publishJob } =
  await import('../../server/test/support/jobs.js');
export const { listNotifications } = await import('../../server/test/support/notifications.js');
export const { createAdmin, createTeacher } = await import('../../server/test/support/people.js');
export const { server } = await import('../../server/test/support/test-server.js');
