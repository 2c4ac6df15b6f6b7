import { openSync, type Font } from 'fontkit';

import { createStat } from '@/dev/testing/fixtures';

import { fitText } from './fit-text';
import { buildShareProfile } from './share-profile';
import { getZonedDate } from './zoned-date';

describe('buildShareProfile', () => {
  const dailyStats = ['2027-01-09', '2027-01-10'].map((date) => createStat(date, { xp: 30 }));

  test.each([
    ['2027-01-11', 2],
    ['2027-01-12', 0],
  ])('on %s shows a streak that ended on 10 January as %i', (today, streak) => {
    const profile = buildShareProfile({ displayName: 'Mei', currentLevel: 3 }, dailyStats, today);

    expect(profile).toEqual({ displayName: 'Mei', level: 3, streak, xp: 60 });
  });

  test.each([
    [' \n', 'A Dengke learner'],
    ['Mei\n\u202eLin', 'Mei Lin'],
    ['𠮷'.repeat(41), '𠮷'.repeat(40)],
  ])('shows the name %j as %j', (displayName, expectedName) => {
    expect(buildShareProfile({ displayName, currentLevel: 1 }, [], '2027-01-11').displayName).toBe(expectedName);
  });
});

describe('getZonedDate', () => {
  test.each([
    ['Pacific/Kiritimati', '2027-01-02'],
    ['Asia/Shanghai', '2027-01-01'],
    ['Not/AZone', '2026-12-31'],
    [undefined, '2026-12-31'],
  ])('in %s, 11:00 UTC on New Year falls on %s', (timeZone, expectedDate) => {
    expect(getZonedDate(new Date('2027-01-01T11:00:00Z'), timeZone)).toBe(expectedDate);
  });
});

describe('fitText', () => {
  const box = { width: 304, maxFontSize: 28, minSingleLineFontSize: 20 };

  test('keeps a short name on one line at full size', () => {
    expect(fitText('Mei', box)).toEqual({ lines: ['Mei'], fontSize: 28 });
  });

  test('breaks a long name at a space', () => {
    expect(fitText('Maria de los Angeles Fernandez Garcia', box).lines).toEqual([
      'Maria de los Angeles',
      'Fernandez Garcia',
    ]);
  });

  test.each([
    ['<img src=x onerror=alert(1)>"&', 'SourceSerif4-SemiBold'],
    ['Maximiliana Wolfeschlegelsteinhausen III', 'SourceSerif4-SemiBold'],
    ['W'.repeat(40), 'SourceSerif4-SemiBold'],
    ['欧阳小明'.repeat(10), 'NotoSerifSC-SemiBold'],
    ['us-central1-dengke.cloudfunctions.net/getSharePage/0123456789abcdef0123', 'Inter-Regular'],
  ])('fits all of %s in the glyph widths of %s', (text, fontName) => {
    const font = openSync(`assets/fonts/${fontName}.ttf`) as Font;

    const { lines, fontSize } = fitText(text, box);

    const widths = lines.map((line) => (font.layout(line).advanceWidth * fontSize) / font.unitsPerEm);
    expect(Math.max(...widths)).toBeLessThan(304.01);
    expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  });
});
