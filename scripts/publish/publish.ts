import { parseArgs } from 'node:util';

import { EMULATOR_ENVIRONMENT, EMULATOR_PORTS, getEmulatorRecordingUrl, PROJECT_ID } from '@/scripts/dev/emulators';
import { isPortInUse } from '@/scripts/dev/ports';
import { runCommand, runMain } from '@/scripts/dev/processes';

import { connectFirestore } from './connect-firestore';
import { planPublication } from './plan-publication';
import { readPublishedState } from './published-state';
import { readRecordings } from './read-recordings';
import { runOperations, summarizeOperations } from './run-operations';
import { readSnapshot } from './snapshot';

const USAGE = `Usage: npm run content:publish -- [options]
  --project ID             Firebase project (default: ${PROJECT_ID}, in the emulator)
  --dry-run                Print what would change, and write nothing
  --recordings DIR         Replace the published recordings with the audio files in DIR
  --recording-credit TEXT  Attribution that the About screen shows for them
  --recording-url URL      Address of getRecording, when it is not the project's default`;

runMain(async () => {
  const { values: options } = parseArgs({
    options: {
      project: { type: 'string', default: PROJECT_ID },
      'dry-run': { type: 'boolean' },
      recordings: { type: 'string' },
      'recording-credit': { type: 'string' },
      'recording-url': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const isEmulator = options.project.startsWith('demo-');
  if (isEmulator) {
    await selectEmulator();
  } else {
    delete process.env.FIRESTORE_EMULATOR_HOST;
  }

  await runCommand('npm', ['run', '--silent', 'content:build']);
  const snapshot = readSnapshot();
  const defaultUrl = isEmulator
    ? getEmulatorRecordingUrl('127.0.0.1', options.project)
    : `https://us-central1-${options.project}.cloudfunctions.net/getRecording`;
  const recordings =
    options.recordings === undefined
      ? undefined
      : readRecordings(snapshot, {
          directory: options.recordings,
          baseUrl: options['recording-url'] ?? defaultUrl,
          credit: options['recording-credit'],
          log: console.log,
        });

  console.log(`Comparing ${snapshot.entries.length} records with ${options.project}${isEmulator ? ' (emulator)' : ''}`);
  const firestore = connectFirestore(options.project);
  const operations = planPublication(snapshot, await readPublishedState(firestore), recordings);
  if (operations.length === 0) {
    console.log('Nothing has changed');
    return;
  }
  console.log(summarizeOperations(operations).join('\n'));
  if (options['dry-run']) {
    console.log('Dry run: nothing was written');
    return;
  }
  await runOperations(firestore, operations, (doneCount) =>
    console.log(`Committed ${doneCount} of ${operations.length}`),
  );
  console.log(`Published snapshot ${snapshot.version}`);
});

/** The Admin SDK would retry a refused connection for minutes. */
async function selectEmulator(): Promise<void> {
  if (!(await isPortInUse(EMULATOR_PORTS.firestore))) {
    throw new Error(
      `No Firestore emulator listens on port ${EMULATOR_PORTS.firestore}. Start it with "npm run dev", or pass --project.`,
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
}
