import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DATABASE_URL } from '../../dev/scripts/environment';
import { runServerCommand, startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';
import { getRunVariable } from './runEnvironment';

/** Starts a database, an API and a preview for this run, and returns their teardown. */
export default async function setUpRun() {
  const cleanups: (() => Promise<unknown>)[] = [];

  async function tearDownRun() {
    // A failed cleanup must not skip the others or replace the error of a failed setup.
    for (const cleanUp of cleanups.toReversed()) await cleanUp().catch(console.error);
  }

  try {
    const runDirectory = await mkdtemp(path.join(tmpdir(), 'curlprint-e2e-'));
    cleanups.push(() => rm(runDirectory, { recursive: true, force: true }));
    process.env.E2E_DATA_DIRECTORY = path.join(runDirectory, 'data');

    process.env.E2E_DATABASE_URL = buildRunDatabaseUrl();
    cleanups.push(() => runServerCommand('python', '-m', 'dev.database', 'drop'));
    await runServerCommand('python', '-m', 'dev.database', 'prepare');

    const apiServer = await startApiServer();
    cleanups.push(apiServer.stop);
    process.env.E2E_API_URL = apiServer.url;

    if (!process.env.PREVIEW_URL) {
      const previewServer = await startPreviewServer(path.join(runDirectory, 'preview'));
      cleanups.push(previewServer.stop);
      process.env.PREVIEW_URL = previewServer.url;
    }
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  return tearDownRun;
}

function buildRunDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname = `/curlprint_e2e_${getRunVariable('E2E_RUN_ID')}`;
  return url.toString();
}
