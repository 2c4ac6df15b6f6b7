import { findDevelopmentSources, findForbiddenPermissions } from './release-checks';

test('finds dev code among the sources of a bundle', () => {
  const sources = ['/app/app.tsx', '/dev/index.ts', '/domain/xp.test.ts', '/node_modules/expo/dev/index.js'];

  expect(findDevelopmentSources(sources)).toEqual(['/dev/index.ts', '/domain/xp.test.ts']);
});

test('finds forbidden permissions, apart from those that the manifest removes', () => {
  const permissions = [
    { $: { 'android:name': 'android.permission.INTERNET' } },
    { $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION' } },
    { $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' } },
  ];
  const modResults = {
    ios: { infoPlist: { CFBundleName: 'Dengke', NSMicrophoneUsageDescription: 'To record you' } },
    android: { manifest: { manifest: { 'uses-permission': permissions } } },
  };

  expect(findForbiddenPermissions({ _internal: { modResults } })).toEqual([
    'android.permission.ACCESS_FINE_LOCATION',
    'NSMicrophoneUsageDescription',
  ]);
});
