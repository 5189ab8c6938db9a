import { spawn } from 'node:child_process';
import { prepareDatabase } from './dev-database';
import { runLauncher, waitForSuccess } from './processes';
import { assertServerInstalled, SERVER_DIRECTORY } from './server-package';

runLauncher(async (signal) => {
  assertServerInstalled();
  const testRun = spawn('npm test', {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: await prepareDatabase('_test') },
    shell: true,
    stdio: 'inherit',
    signal,
  });
  await waitForSuccess(testRun, "The server's test run");
});
