import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { CalendarEvent } from '@/e2e/support/plans';
import { BACKEND_DIRECTORY, PYTHON_PATH } from '@/scripts/environment';

export interface Message {
  id: string;
  threadId: string;
  sender: string;
  subject: string;
  snippet: string;
  labels: string[];
  receivedAt: string;
}

export interface Mailbox {
  address: string;
  /** Oldest first. */
  messages: Message[];
  events: CalendarEvent[];
  filterCount: number;
}

interface Reply<Result> {
  result: Result;
  /** The types of the events that the command published. */
  events: string[];
  mailboxes: Mailbox[];
}

/** Runs the commands of backend/test/support/simulation/simulation.py, one at a time. */
export class ServerProcess {
  private readonly child = spawn(PYTHON_PATH, ['-m', 'test.support.simulation'], {
    cwd: BACKEND_DIRECTORY,
    // Fixes the iteration order of sets.
    env: { ...process.env, PYTHONHASHSEED: '0' },
  });
  private readonly closed = once(this.child, 'close');
  private readonly lines = createInterface(this.child.stdout)[Symbol.asyncIterator]();
  private log = '';

  constructor() {
    this.child.stderr.on('data', (chunk) => (this.log += String(chunk)));
  }

  async runCommand<Result>(name: string, options: object, now: Date): Promise<Reply<Result>> {
    this.child.stdin.write(`${JSON.stringify({ name, arguments: options, now })}\n`);
    const line = await this.lines.next();
    if (!line.done) return JSON.parse(line.value);
    await this.closed;
    throw new Error(`The server exited during ${name}:\n${this.log}`);
  }

  async stop(): Promise<void> {
    this.child.stdin.end();
    await this.closed;
  }
}
