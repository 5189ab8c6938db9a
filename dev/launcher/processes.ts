import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `launch`. Its signal aborts on SIGINT, on SIGTERM and when it settles. */
export async function runLauncher(launch: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  process.on('SIGTERM', () => controller.abort());
  try {
    await launch(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) console.error((error as Error).message);
    process.exitCode = 1;
  } finally {
    controller.abort();
  }
}

/** Runs the Expo CLI in dev/, with inherited stdio for its QR code and keyboard commands. */
export async function runExpo(
  expoArguments: string[],
  variables: Record<string, string>,
  signal: AbortSignal,
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: 'dev',
    env: { ...process.env, ...variables },
    stdio: 'inherit',
    signal,
  });
  await waitForSuccess(expo, 'Expo');
}

export async function waitForSuccess(child: ChildProcess, processName: string): Promise<void> {
  const [exitCode, signalName] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${processName} exited with ${exitCode ?? signalName}`);
}
