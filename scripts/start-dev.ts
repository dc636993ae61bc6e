/** `npm run dev [-- --lan]`: starts the development server and Expo from the dev/ entries. */
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { BACKEND_DIRECTORY, EXPO_ENVIRONMENT, PYTHON_PATH, ROOT_DIRECTORY } from './environment';

const SERVER_PORT = 8000;
const EXPO_PORT = 8081;
const INSTALL_COMMAND =
  'python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements.lock';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function runPython(...args: string[]) {
  return spawnSync(PYTHON_PATH, args, { cwd: BACKEND_DIRECTORY, encoding: 'utf8' });
}

function checkServerPrerequisites(): void {
  if (runPython('-c', 'import psycopg, sqlalchemy, uvicorn').status !== 0) {
    exitWithMessage(`The server's Python packages are missing. Run:\n\n  ${INSTALL_COMMAND}\n`);
  }
  const result = runPython('-m', 'dev.database');
  if (result.status !== 0) exitWithMessage(result.stderr.trim());
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

function findLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return entry?.address ?? exitWithMessage('--lan needs a network interface with an IPv4 address.');
}

async function startProcesses(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  checkServerPrerequisites();
  for (const port of [SERVER_PORT, EXPO_PORT]) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }

  const lanOption = values.lan ? `--lan-address ${findLanAddress()}` : '';
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `.venv/bin/python -m dev --port ${SERVER_PORT} ${lanOption}`,
        cwd: BACKEND_DIRECTORY,
      },
      {
        name: 'app',
        command: `expo start dev --port ${EXPO_PORT} ${values.lan ? '--lan' : '--localhost'}`,
        cwd: ROOT_DIRECTORY,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta'] },
  );
  console.log(`Topcard is starting. Open http://localhost:${EXPO_PORT} in a browser.`);
  // Each process has already printed why it failed.
  await result.catch(() => process.exit(1));
}

void startProcesses();
