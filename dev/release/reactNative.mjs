// Runs React Native's command line as the Gradle and Xcode builds do.
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const MOBILE = join(ROOT, 'packages/mobile');

export const read = (...path) => readFileSync(join(...path), 'utf8');

export const filesIn = folder =>
  readdirSync(folder, { recursive: true }).map(file => join(folder, file));

export async function run(command, args) {
  const options = { cwd: MOBILE, maxBuffer: Infinity };
  return (await promisify(execFile)(command, args, options)).stdout;
}

export const reactNative = (...args) => run('npx', ['react-native', ...args]);

/** A folder that is removed when the checks have finished. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'forefeel-'));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}
