import { exec, spawn } from 'node:child_process';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { assertPortAvailable, isPortListening } from './loopback-port';

export const SERVER_DIRECTORY = 'server';

const NEST_CLI_PATH = 'node_modules/@nestjs/cli/bin/nest.js';
/** In watch mode, the CLI keeps running after a compile error or a crash, and logs one of these. */
const WATCH_FAILURE_PATTERN = /Found [1-9]\d* errors?\.|Waiting for file changes before restarting/;
const POLL_INTERVAL_MS = 100;

export interface ServerOptions {
  host: string;
  port: number;
  /** Recompiles and restarts the server when its source changes. */
  watch: boolean;
  /** Stops the server. */
  signal: AbortSignal;
}

interface ProcessOptions {
  directory: string;
  variables: Record<string, string>;
  logPath: string;
}

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(`The server's packages are not installed. Run "npm ci --prefix server".`);
  }
}

/** Compiles and starts the server with `nest start`, and resolves when it listens. */
export async function startServer(
  { host, port, watch, signal }: ServerOptions,
  { directory, variables, logPath }: ProcessOptions,
): Promise<void> {
  await assertPortAvailable(port);
  signal.throwIfAborted();
  const logFile = openSync(logPath, 'w');
  // The CLI forwards SIGTERM to the server, which npm or a shell between them would not.
  const nestArguments = [
    'start',
    '--no-shell',
    ...(watch ? ['--watch', '--preserveWatchOutput'] : []),
  ];
  const cli = spawn(process.execPath, [NEST_CLI_PATH, ...nestArguments], {
    cwd: directory,
    env: { ...process.env, ...variables, HOST: host, PORT: String(port), NO_COLOR: '1' },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  signal.addEventListener('abort', () => cli.kill());

  while (!(await isPortListening(port))) {
    const hasExited = cli.exitCode !== null || cli.signalCode !== null;
    if (hasExited || WATCH_FAILURE_PATTERN.test(readFileSync(logPath, 'utf8'))) {
      throw new Error(`The server failed to start; see ${logPath}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs the compiled migrations. Their output appears only in the error of a failed run. */
export function runMigrations(databaseUrl: string, signal: AbortSignal): Promise<void> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve, reject) => {
    exec('npm run migration:run', { cwd: SERVER_DIRECTORY, env, signal }, (error, stdout) => {
      if (error) reject(new Error(error.message + stdout, { cause: error }));
      else resolve();
    });
  });
}
