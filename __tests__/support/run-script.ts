import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

interface RunOptions {
  scriptArguments?: string[];
  workingDirectory: string;
  /** With PATH, the script's whole environment: the developer's settings never reach it. */
  variables: Record<string, string>;
}

/** Runs a script with tsx. It does not block, so the script can call a server in the test. */
export async function runScript(
  scriptPath: string,
  { scriptArguments = [], workingDirectory, variables }: RunOptions,
) {
  const tsxArguments = [require.resolve('tsx/cli'), '--tsconfig', path.resolve('tsconfig.json')];
  const child = spawn(
    process.execPath,
    [...tsxArguments, path.resolve(scriptPath), ...scriptArguments],
    { cwd: workingDirectory, env: { NODE_ENV: 'test', PATH: process.env.PATH, ...variables } },
  );
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}
