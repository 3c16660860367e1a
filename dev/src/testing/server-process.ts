/** The production entry point in a process of its own. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { TEST_SETTINGS } from './test-server';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../../server', import.meta.url));
const BUNDLE_PATH = join(SERVER_DIRECTORY, 'dist/main.js');

const DEFAULT_SETTINGS = {
  AUTH_SECRET: TEST_SETTINGS.authSecret,
  PUBLIC_URL: TEST_SETTINGS.publicUrl,
  MAIL_FROM: 'catch@example.org',
  HOST: '127.0.0.1',
  PORT: '0',
};

export type ProcessSettings = { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>;

export function buildServerBundle(): void {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

/** Runs one of the bundle's commands, and returns its output. Throws if it fails. */
export function runServerCommand(name: string, databaseUrl: string, args: string[]): string {
  return execFileSync(process.execPath, [join(SERVER_DIRECTORY, `dist/${name}.js`), ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The caller must call `killProcess`. */
export function spawnServer(settings: ProcessSettings) {
  const child = spawn(process.execPath, [BUNDLE_PATH], {
    env: { ...process.env, ...DEFAULT_SETTINGS, ...settings },
  });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  /** Returns the first match of `pattern` in the log. Rejects if the process exits without one. */
  async function waitForLog(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(log);
      if (match) return match[0];
      if (child.stdout.closed) throw new Error(`The server exited: ${await errorOutput}`);
      await Promise.race([once(child.stdout, 'data'), exitCode]);
    }
  }

  /** Sends `signal`, and resolves once the process has ended. */
  async function killProcess(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    child.kill(signal);
    await exitCode;
  }

  const waitForUrl = () => waitForLog(/http:\/\/127\.0\.0\.1:\d+(?=\D)/);
  return { pid: child.pid, errorOutput, exitCode, waitForLog, waitForUrl, killProcess };
}
