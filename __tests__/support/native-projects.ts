import { execFileSync } from 'node:child_process';
import { copyFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

interface AutolinkingResult {
  configuration?: { buildFromSource: string[] };
}

function runNode(scriptArguments: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, scriptArguments, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the inputs that prebuild edits to `projectDirectory`, and links those that it only reads. */
export function copyPrebuildInputs(projectDirectory: string): void {
  for (const name of ['app.json', 'package.json']) {
    copyFileSync(name, path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(path.resolve(name), path.join(projectDirectory, name), 'junction');
  }
}

/** Generates ios/ and android/ from the installed template, without an SDK or a network. */
export function runPrebuild(projectDirectory: string): void {
  const template = path.resolve('node_modules/expo/template.tgz');
  const command = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'];
  runNode([...command, '--template', template], projectDirectory);
}

/** Returns what Gradle or CocoaPods receives from autolinking. */
export function resolveAutolinking(platform: string): AutolinkingResult {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json'];
  return JSON.parse(runNode([...command, '--platform', platform], '.'));
}
