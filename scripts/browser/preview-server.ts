import { execFileSync, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { addCleanup } from '@/scripts/dev/processes';
import { DEMO_FIREBASE_ENVIRONMENT } from '@/scripts/release/demo-environment';

const PORT = 8191;
const START_TIMEOUT_MS = 120_000;
const EXPO_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
  ...DEMO_FIREBASE_ENVIRONMENT,
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type PreviewServer = { url: string; stop: () => void };

/** Serves the dev entry's web build on loopback, or uses the one at `PREVIEW_URL` when that is set. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }
  return startExpoServer(['start', 'dev', '--localhost']);
}

/** Exports the minified web build and serves it. `expo start --no-dev` would serve it without NativeWind's styles. */
export function startMinifiedServer(): Promise<PreviewServer> {
  execFileSync(process.execPath, [EXPO_PATH, 'export', 'dev', '--platform', 'web'], { env: EXPO_ENVIRONMENT });
  return startExpoServer(['serve', 'dev/dist']);
}

async function startExpoServer(args: string[]): Promise<PreviewServer> {
  const expo = spawn(process.execPath, [EXPO_PATH, ...args, '--port', `${PORT}`], {
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = { url: `http://localhost:${PORT}`, stop: () => void expo.kill() };
  addCleanup(server.stop);
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(server.url))) {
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
