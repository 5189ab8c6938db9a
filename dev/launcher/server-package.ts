import { exec } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = 'server';
export const SERVER_ENTRY_PATH = path.join(SERVER_DIRECTORY, 'dist/main.js');

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(`The server's packages are not installed. Run "npm ci --prefix server".`);
  }
}

/** True when no source file is newer than the build. */
export function isServerBuildCurrent(): boolean {
  const buildTimeMs = statSync(SERVER_ENTRY_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sourceDirectory = path.join(SERVER_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).every(
    (relativePath) => statSync(path.join(sourceDirectory, relativePath)).mtimeMs < buildTimeMs,
  );
}

/** Runs an npm script of the server. Its output appears only in the error of a failed run. */
export function runServerScript(
  scriptName: 'build' | 'migration:run',
  options: { env?: NodeJS.ProcessEnv; signal: AbortSignal },
): Promise<void> {
  return new Promise((resolve, reject) => {
    exec(`npm run ${scriptName}`, { ...options, cwd: SERVER_DIRECTORY }, (error, stdout) => {
      if (error) reject(new Error(error.message + stdout, { cause: error }));
      else resolve();
    });
  });
}
