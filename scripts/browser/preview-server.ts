import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { DEMO_FIREBASE_ENVIRONMENT } from '@/scripts/release/demo-environment';

const PORT = 8191;
const START_TIMEOUT_MS = 120_000;

export type PreviewServer = { url: string; stop: () => void };

/** Serves the dev entry's web build on loopback, or uses the one at `PREVIEW_URL` when that is set. */
export async function startPreviewServer(expoArgs: string[] = []): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', `${PORT}`, ...expoArgs],
    {
      env: {
        ...DEMO_FIREBASE_ENVIRONMENT,
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const server = { url: `http://localhost:${PORT}`, stop: () => void expo.kill() };
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(`${server.url}/status`))) {
    if (expo.exitCode !== null || Date.now() > deadline) {
      server.stop();
      throw new Error(`Expo did not start on port ${PORT} within ${START_TIMEOUT_MS} ms`);
    }
    await setTimeout(500);
  }
  return server;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
