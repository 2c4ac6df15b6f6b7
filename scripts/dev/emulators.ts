import { spawn } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { withTimeout } from 'es-toolkit';

import { writeStandInSecret } from '@/dev/grader/emulator-secret';
import { MODEL_SERVER_PORT } from '@/dev/grader/model-api';
import { startModelServer } from '@/dev/grader/model-server';
import firebaseConfig from '@/firebase.json';

import { checkPortsAreFree, LOOPBACK_HOST } from './ports';
import { checkEmulatorPrerequisites } from './prerequisites';
import { addCleanup, runCommand, stopProcess } from './processes';

export const PROJECT_ID = 'demo-dengke';

const { auth, firestore, functions, hub, logging } = firebaseConfig.emulators;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  model: MODEL_SERVER_PORT,
};

/** Points the Admin SDK at the emulators, and keeps it from looking for Google's metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${firestore.port}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${auth.port}`,
  METADATA_SERVER_DETECTION: 'none',
};

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const START_TIMEOUT_MS = 300_000;
const REPORTED_LINE_COUNT = 15;

type EmulatorOptions = {
  /** Where accounts and documents are kept between runs. Without it, the emulators start empty. */
  dataDirectory?: string;
  /** Receives the emulators' output once they are ready. */
  onLine?: (line: string) => void;
};

export function getEmulatorRecordingUrl(host: string, projectId = PROJECT_ID): string {
  return `http://${host}:${functions.port}/${projectId}/us-central1/getRecording`;
}

/** Resolves when the emulators and the stand-in grading model are ready. They stop when `runMain` ends. */
export async function startEmulators({ dataDirectory, onLine }: EmulatorOptions = {}): Promise<void> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree({ ...EMULATOR_PORTS, hub: hub.port, logging: logging.port });
  await runCommand('npm', ['run', '--silent', 'functions:build']);
  writeStandInSecret();
  await startModelServer();

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) {
    mkdirSync(path.dirname(dataDirectory), { recursive: true });
    args.push('--export-on-exit', dataDirectory, ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []));
  }
  const child = spawn('firebase', args, {
    // In this process group it would get Ctrl-C twice, which makes it exit and leave the Java process running.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      npm_config_offline: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  addCleanup(() => stopProcess(child));

  const startupLines: string[] = [];
  let isReady = false;
  const readiness = new Promise<void>((resolve, reject) => {
    function handleLine(line: string): void {
      if (isReady) {
        onLine?.(line);
        return;
      }
      startupLines.push(line);
      if (line.includes(LOAD_FAILURE_MESSAGE)) {
        reject(new Error('The functions did not load'));
      } else if (line.includes(READY_MESSAGE)) {
        isReady = true;
        resolve();
      }
    }
    [child.stdout, child.stderr].forEach((input) => createInterface({ input }).on('line', handleLine));
    child.on('error', reject).on('close', (exitCode) => reject(new Error(`firebase exited with code ${exitCode}`)));
  });
  await withTimeout(() => readiness, START_TIMEOUT_MS).catch(async (error: Error) => {
    const message = [`${error.message}. Its last output:`, ...startupLines.slice(-REPORTED_LINE_COUNT)].join('\n');
    await stopProcess(child);
    throw new Error(message);
  });
}
