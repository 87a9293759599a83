import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../dev/scripts/environment';
import { listenOnFreePort } from './ports';
import { getRunVariable } from './runEnvironment';

const POETRY_RUN_ARGS = ['-C', SERVER_DIRECTORY, 'run'];
const STARTUP_TIMEOUT_MS = 120_000;
const READINESS_POLL_INTERVAL_MS = 200;

/** Runs a command of the server's environment against this run's database. */
export async function runServerCommand(...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('poetry', [...POETRY_RUN_ARGS, ...args], {
    env: buildServerEnvironment(),
  });
  return stdout;
}

export async function startApiServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const logPath = path.join(
    ROOT_DIRECTORY,
    'test-results',
    getRunVariable('E2E_RUN_ID'),
    'api.log',
  );
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');

  const server = spawn(
    'poetry',
    [...POETRY_RUN_ARGS, 'uvicorn', 'dev.main:create_dev_app', '--factory', `--port=${port}`],
    { env: buildServerEnvironment(), stdio: ['ignore', logFile, logFile] },
  );
  const exitPromise = once(server, 'exit');

  async function stop() {
    server.kill('SIGKILL');
    await exitPromise;
  }

  if (!(await waitUntilReady(server, url))) {
    await stop();
    throw new Error(`The API did not start on ${url}:\n${readFileSync(logPath, 'utf8')}`);
  }
  return { url, stop };
}

function buildServerEnvironment() {
  return {
    ...process.env,
    DATABASE_URL: getRunVariable('E2E_DATABASE_URL'),
    DEV_DATA_DIRECTORY: getRunVariable('E2E_DATA_DIRECTORY'),
    RATE_LIMIT_MULTIPLIER: '1000',
  };
}

async function findFreePort() {
  const probe = createServer();
  const port = await listenOnFreePort(probe);
  await once(probe.close(), 'close');
  return port;
}

async function waitUntilReady(server: ChildProcess, url: string) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/health/ready`).catch(() => null);
    if (response?.ok) return true;
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return false;
}
