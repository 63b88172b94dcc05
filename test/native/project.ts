import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const COMMAND_TIMEOUT_MS = 600_000;

const COMMAND_ENVIRONMENT = {
  ...process.env,
  // Jest sets these two, which change how Babel and Expo build.
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function createTemporaryDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'sleep-shifts-'));
}

export function deleteDirectory(directory) {
  fs.rmSync(directory, { recursive: true, force: true });
}

/** Copies `relativePaths` to a temporary directory that links to the project's node_modules. */
export function createProjectCopy(relativePaths) {
  const directory = createTemporaryDirectory();
  for (const relativePath of relativePaths) {
    fs.cpSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath), {
      recursive: true,
    });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

/** Runs an executable of node_modules/.bin and returns its stdout. Throws on a non-zero exit code. */
export function runCommand(name, args, workingDirectory) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: workingDirectory,
    env: COMMAND_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: COMMAND_TIMEOUT_MS,
  });
}
