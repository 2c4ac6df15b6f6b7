import { execFileSync } from 'node:child_process';

import { EMULATOR_ENVIRONMENT, startEmulators } from '@/scripts/dev/emulators';
import { runCommand, runMain } from '@/scripts/dev/processes';

const JEST_PATH = require.resolve('jest/bin/jest');
const BROWSER_TEST_PATH = 'e2e/main-path.browser.ts';

// Babel and React allocate so fast that collecting Node's default young generation takes a tenth of their time.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
// In a run of minutes, Java's optimizing compiler costs the Firestore emulator more time than it saves.
process.env.JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;

runMain(async () => {
  const jestArgs = process.argv.slice(2);
  await runCommand('npm', ['run', '--silent', 'content:build']);

  if (jestArgs.length > 0) {
    await runJest(jestArgs);
  } else {
    // By default Jest leaves one core idle, which is half of a small CI machine.
    await Promise.all([runJest(['--maxWorkers=100%']), runBrowserTest()]);
  }
});

async function runJest(jestArgs: string[]): Promise<void> {
  if (process.env.FIRESTORE_EMULATOR_HOST) {
    console.log('FIRESTORE_EMULATOR_HOST is set: using the emulators that are already running');
  } else if (selectsEmulatorTests(jestArgs)) {
    console.log('Starting the emulators');
    await startEmulators();
  }
  await runCommand(process.execPath, [JEST_PATH, ...jestArgs], EMULATOR_ENVIRONMENT);
}

function runBrowserTest(): Promise<void> {
  return runCommand(process.execPath, ['--import', 'tsx', BROWSER_TEST_PATH]);
}

function selectsEmulatorTests(jestArgs: string[]): boolean {
  const testPaths = execFileSync(process.execPath, [JEST_PATH, '--listTests', ...jestArgs], { encoding: 'utf8' });
  return testPaths.includes('.emulator.test.');
}
