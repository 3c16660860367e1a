import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';
import { ROOT_DIRECTORY } from '../support/directories';

export const APP_WORKSPACE = join(ROOT_DIRECTORY, 'app');
export const PACKAGES_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');

/** Returns the standard output, and rejects if the exit status is not 0. */
export async function runCommand(file: string, args: string[], cwd = APP_WORKSPACE) {
  // Vitest sets NODE_ENV to "test", under which the bundlers keep development code.
  const env = { ...process.env, NODE_ENV: 'production' };
  const { stdout } = await promisify(execFile)(file, args, { cwd, env });
  return stdout;
}

export function runReactNative(args: string[]): Promise<string> {
  return runCommand(process.execPath, [join(PACKAGES_DIRECTORY, 'react-native/cli.js'), ...args]);
}

export function readAppFile(path: string): string {
  return readFileSync(join(APP_WORKSPACE, path), 'utf8');
}

/** The directory is deleted after the enclosing suite. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'catch-build-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
