import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import serveStaticFiles from 'sirv';

import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from '../../dev/scripts/environment';
import { listenOnFreePort } from './ports';

/** Exports the browser preview to `outputDirectory` and serves it. */
export async function startPreviewServer(outputDirectory: string) {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: PREVIEW_DIRECTORY, env: EXPO_ENVIRONMENT },
  );

  const server = createServer(serveStaticFiles(outputDirectory, { etag: true }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => once(server.close(), 'close') };
}
