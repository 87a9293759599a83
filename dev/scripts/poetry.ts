import { spawnSync } from 'node:child_process';

import { DATABASE_URL, SERVER_DIRECTORY } from './environment';

/**
 * Runs a command in the server's virtual environment, and exits with its status if it fails.
 * Returns its standard output when `outputMode` is `pipe`.
 */
export function runPoetryOrExit(
  args: string[],
  workingDirectory: string,
  outputMode: 'inherit' | 'pipe' = 'inherit',
) {
  const { error, status, stdout } = spawnSync(
    'poetry',
    ['--project', SERVER_DIRECTORY, 'run', ...args],
    {
      cwd: workingDirectory,
      env: { ...process.env, DATABASE_URL },
      stdio: ['inherit', outputMode, 'inherit'],
      encoding: 'utf8',
    },
  );
  if (error) {
    console.error(
      `Cannot run poetry (${error.message}). Install Poetry 2, then run "poetry -C server install".`,
    );
  }
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}
