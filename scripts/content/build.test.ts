import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const contentDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));

afterAll(() => rmSync(contentDirectory, { recursive: true }));

test('fails on a broken source and keeps the previous output', () => {
  const manifestPath = path.join(contentDirectory, 'generated/manifest.json');
  mkdirSync(path.join(contentDirectory, 'generated'));
  mkdirSync(path.join(contentDirectory, 'glossary'));
  writeFileSync(manifestPath, 'previous');
  writeFileSync(path.join(contentDirectory, 'glossary/names.yaml'), '北京: [Beǐjīng, Beijing]');

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/content/build.ts', '--source', contentDirectory],
    { encoding: 'utf8' },
  );

  expect(status).toBe(1);
  expect(stderr).toContain('glossary/names.yaml: 北京: pinyin "Beǐjīng" has an invalid syllable or a bad tone mark');
  expect(readFileSync(manifestPath, 'utf8')).toBe('previous');
}, 60_000);
