import { once } from 'node:events';
import { symlinkSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { writeFileTree } from '@/__tests__/support/content-files';
import { startServer } from '@/dev/launcher/server-package';

let controller: AbortController;

beforeEach(() => {
  controller = new AbortController();
});

afterEach(() => controller.abort());

/** A server that responds with `version`, its process id and that of the Nest CLI. */
function formatServerSource(version: number) {
  return `declare const require: any, process: any;
const body = JSON.stringify({ version: ${version}, processIds: [process.pid, process.ppid] });
require('http').createServer((_: any, response: any) => response.end(body))
  .listen(process.env.PORT, process.env.HOST);`;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a one-file project with the server's Nest CLI. */
async function startProject(source: string, watch: boolean) {
  const compilerOptions = { rootDir: 'src', outDir: 'dist', lib: ['es5'], types: [] };
  const directory = writeFileTree({
    'package.json': '{}',
    'tsconfig.json': JSON.stringify({ compilerOptions, include: ['src'] }),
    'src/main.ts': source,
  });
  symlinkSync(
    path.resolve('server/node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  const port = await findFreePort();
  await startServer(
    { host: '127.0.0.1', port, watch, signal: controller.signal },
    { directory, variables: {}, logPath: path.join(directory, 'server.log') },
  );
  return {
    sourcePath: path.join(directory, 'src/main.ts'),
    fetchStatus: async () => (await fetch(`http://127.0.0.1:${port}`)).json(),
  };
}

async function waitUntilPasses(assertion: () => unknown, remainingAttempts = 400): Promise<void> {
  try {
    await assertion();
  } catch (error) {
    if (remainingAttempts === 0) throw error;
    await setTimeout(100);
    await waitUntilPasses(assertion, remainingAttempts - 1);
  }
}

test('startServer in watch mode restarts the server after a source change', async () => {
  const { sourcePath, fetchStatus } = await startProject(formatServerSource(1), true);
  writeFileSync(sourcePath, formatServerSource(2));
  await waitUntilPasses(async () => expect(await fetchStatus()).toMatchObject({ version: 2 }));
});

describe.each([true, false])('startServer with watch %s', (watch) => {
  test('stops the server and the CLI when its signal aborts', async () => {
    const { fetchStatus } = await startProject(formatServerSource(1), watch);
    const { processIds } = await fetchStatus();
    controller.abort();
    for (const processId of processIds) {
      await waitUntilPasses(() => expect(() => process.kill(processId, 0)).toThrow('ESRCH'));
    }
  });

  test.each([
    ['a compile error', 'const port: number = "text";'],
    ['a crash', 'throw new Error("Invalid environment");'],
  ])('rejects after %s', async (_description, source) => {
    await expect(startProject(source, watch)).rejects.toThrow(/failed to start; see .*server\.log/);
  });
});
