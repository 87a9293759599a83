import { API_PORT, EXPO_PORT, PREVIEW_PORT, SUPPORT_EMAIL } from '../settings';
import { DATABASE_URL, EXPO_ENVIRONMENT, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';
import { runPoetryOrExit } from './poetry';

runPoetryOrExit(['python', '-m', 'dev.database', 'prepare'], SERVER_DIRECTORY);

console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
API reference    http://localhost:${API_PORT}/docs
Phone            scan the QR code below with Expo Go
Test logins      dev/test-logins.json
`);

async function runServers() {
  // concurrently is an ES module, and breaks when tsx compiles a static import of it to CommonJS.
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [
      {
        name: 'api',
        // Listens on every interface so that a phone on the same network can reach it.
        command: `poetry -C server run uvicorn dev.main:create_dev_app --factory --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir src --reload-dir dev`,
        env: { DATABASE_URL },
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
      },
      {
        name: 'phone',
        command: `expo start --port ${EXPO_PORT}`,
        env: { API_BASE_URL: `http://localhost:${API_PORT}`, SUPPORT_EMAIL, ...EXPO_ENVIRONMENT },
        // Expo needs the terminal itself for the QR code and its keyboard commands.
        raw: true,
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );

  await result.catch(() => {
    process.exitCode = 1;
  });
}

void runServers();
