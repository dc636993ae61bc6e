import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../scripts/environment';

export interface ServerProcess {
  url: string;
  /** Returns what the server has written to stderr since the previous call. */
  takeLog(): string;
  stop(): Promise<void>;
}

/** Starts the development server on a free port, with a database that is dropped on `stop`. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev', '--port', '0', '--temporary'], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const logChunks: string[] = [];
  const takeLog = () => logChunks.splice(0).join('');
  child.stderr.on('data', (chunk) => logChunks.push(String(chunk)));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const listeningUrl = /Listening on (\S+)/.exec(String(chunk))?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    closed.then(() => reject(new Error(`The server exited at startup:\n${takeLog()}`)), reject);
  });

  return {
    url,
    takeLog,
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}
