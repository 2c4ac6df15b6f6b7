import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import path from 'node:path';

import { DEMO_FIREBASE_ENVIRONMENT } from './demo-environment';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Evaluates app.config.ts with Expo's loader, in a process whose only variables are those of `environment`. */
function loadAppConfig(environment: NodeJS.ProcessEnv): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--eval', "require('expo/config').getConfig(process.cwd())"], {
    cwd: ROOT_DIRECTORY,
    env: environment,
    encoding: 'utf8',
  });
}

test.each(['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_FIREBASE_APP_ID'])(
  'a production build without %s fails and names it',
  (name) => {
    const result = loadAppConfig({ ...DEMO_FIREBASE_ENVIRONMENT, NODE_ENV: 'production', [name]: undefined });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(`A production build needs ${name};`) });
  },
);

test('an EAS build without Firebase settings fails whatever NODE_ENV is', () => {
  const result = loadAppConfig({ NODE_ENV: 'development', EAS_BUILD: 'true' });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('needs EXPO_PUBLIC_FIREBASE_API_KEY, ') });
});

test('a production build accepts complete Firebase settings', () => {
  expect(loadAppConfig({ ...DEMO_FIREBASE_ENVIRONMENT, NODE_ENV: 'production' }).status).toBe(0);
});

test('development needs no Firebase settings', () => {
  expect(loadAppConfig({ NODE_ENV: 'development' }).status).toBe(0);
});
