import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './findChromium.js';
import { createTemporaryDatabase, dropDatabase, migrateDatabase, runCommand } from './server.js';
import { exportWebApp, serveDirectory } from './webExport.js';

/** Migrates one template database and serves one export. Workers inherit the environment. */
export default async function setUpRun() {
  await runCommand(findChromium);
  const templateUrl = await runCommand(() => createTemporaryDatabase());
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'fantail-export-'));
  const exportServer = await serveDirectory(exportDirectory);
  const tearDownRun = async () => {
    exportServer.close();
    await rm(exportDirectory, { recursive: true, force: true });
    await dropDatabase(templateUrl);
  };

  try {
    await migrateDatabase(templateUrl);
    await exportWebApp(exportDirectory);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  process.env.E2E_TEMPLATE_URL = templateUrl;
  process.env.E2E_APP_URL = `http://127.0.0.1:${exportServer.address().port}`;
  return tearDownRun;
}
