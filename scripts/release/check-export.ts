import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { runCommand, runMain } from '@/scripts/dev/processes';

import { DEMO_FIREBASE_ENVIRONMENT } from './demo-environment';
import { findDevelopmentSources, findForbiddenPermissions, nativeConfigSchema } from './release-checks';

const EXPO_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { ...DEMO_FIREBASE_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_EXPORT_MEGABYTES = 35;

/** A file that every bundle holds, which shows that the source map's paths have the expected form. */
const KNOWN_SOURCE_PATH = '/app/app.tsx';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

runMain(async () => {
  await runCommand('npm', ['run', '--silent', 'content:build']);
  const exportArgs = ['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps'];
  exportArgs.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    exportArgs.push('--no-bytecode');
  }
  await runCommand(process.execPath, [EXPO_PATH, ...exportArgs], EXPO_ENVIRONMENT);

  const problems = [...PLATFORMS.flatMap(checkBundle), ...checkPermissions()];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  console.log('The export holds no dev code and requests no microphone, location or contacts permission');
});

function checkBundle(platform: (typeof PLATFORMS)[number]): string[] {
  const { bundle, assets } = metadataSchema.parse(readOutputJson('metadata.json')).fileMetadata[platform];
  const { sources } = z.object({ sources: z.array(z.string()) }).parse(readOutputJson(`${bundle}.map`));
  const files = uniq([bundle, ...assets.map((asset) => asset.path)]);
  const megabytes = sumBy(files, (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB with assets, ${sources.length} source files`);

  const problems = findDevelopmentSources(sources).map(
    (source) => `The ${platform} bundle holds the dev file "${source}"`,
  );
  if (!sources.includes(KNOWN_SOURCE_PATH)) {
    problems.push(`The ${platform} source map does not list "${KNOWN_SOURCE_PATH}", so it cannot be checked`);
  }
  if (megabytes >= MAX_EXPORT_MEGABYTES) {
    problems.push(`The ${platform} export has ${megabytes.toFixed(1)} MB; the limit is ${MAX_EXPORT_MEGABYTES} MB`);
  }
  return problems;
}

function checkPermissions(): string[] {
  const json = execFileSync(process.execPath, [EXPO_PATH, 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const permissions = findForbiddenPermissions(nativeConfigSchema.parse(JSON.parse(json)));
  return permissions.map((permission) => `The app requests the forbidden permission ${permission}`);
}

function readOutputJson(file: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}
