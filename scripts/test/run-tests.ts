import { execFileSync } from 'node:child_process';

import { EMULATOR_ENVIRONMENT, startEmulators } from '@/scripts/dev/emulators';
import { runCommand, runMain } from '@/scripts/dev/processes';

const JEST_PATH = require.resolve('jest/bin/jest');
const BROWSER_TEST_PATH = 'e2e/main-path.browser.ts';

runMain(async () => {
  const jestArgs = process.argv.slice(2);
  const isFullRun = jestArgs.length === 0;
  await runCommand('npm', ['run', '--silent', 'content:build']);

  if (process.env.FIRESTORE_EMULATOR_HOST) {
    console.log('FIRESTORE_EMULATOR_HOST is set: using the emulators that are already running');
  } else if (isFullRun || selectsEmulatorTests(jestArgs)) {
    console.log('Starting the emulators');
    await startEmulators();
  }

  // By default Jest leaves one core idle, which is half of a small CI machine.
  await runCommand(
    process.execPath,
    [JEST_PATH, ...(isFullRun ? ['--maxWorkers=100%'] : jestArgs)],
    EMULATOR_ENVIRONMENT,
  );
  if (isFullRun) {
    await runCommand(process.execPath, ['--import', 'tsx', BROWSER_TEST_PATH]);
  }
});

function selectsEmulatorTests(jestArgs: string[]): boolean {
  const testPaths = execFileSync(process.execPath, [JEST_PATH, '--listTests', ...jestArgs], { encoding: 'utf8' });
  return testPaths.includes('.emulator.test.');
}
