import type { Page } from 'playwright-core';

import { content } from '@/dev/testing/fixtures';
import { openTab, press } from '@/scripts/browser/browser';
import { loadStrokeData } from '@/services/bundled-strokes';

import { publishRemoval } from '../routed-content';
import { seedExperiencedLearner, seedNewLearner, type Scenario } from '../scenario';

async function search(page: Page, text: string, expectedText: string | RegExp): Promise<void> {
  await page.getByLabel('Search the dictionary').fill(text);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}

/** Draws the median lines of the strokes from `start` up to `end`, whose coordinates are 1,024 wide with y pointing up. */
async function traceStrokes(page: Page, character: string, start: number, end?: number): Promise<void> {
  const canvas = await page.getByLabel(`Strokes of ${character}`).boundingBox();
  if (!canvas) {
    throw new Error(`The canvas of "${character}" is not visible`);
  }
  for (const median of loadStrokeData(character).medians.slice(start, end)) {
    for (const [index, [x = 0, y = 0]] of median.entries()) {
      await page.mouse.move(canvas.x + 20 + (x * 260) / 1024, canvas.y + 20 + ((900 - y) * 260) / 1024, { steps: 4 });
      if (index === 0) {
        await page.mouse.down();
      }
    }
    await page.mouse.up();
    await page.waitForTimeout(400);
  }
}

export const scenarios: Record<string, Scenario> = {
  search: {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Dictionary');
      await search(page, '', '的');
      await capture('browse');
      await search(page, 'nihao', '你好');
      await search(page, 'xue', '学期');
      await capture('search-pinyin');
      await search(page, 'brothers', '兄弟');
      await capture('search-english');
      await search(page, '他们在图书馆学习。', '图书馆');
      await capture('search-sentence');
      await search(page, 'qqq', 'No words found');
      await capture('no-results');
      await press(page, 'HSK 1');
      await search(page, 'economy', 'No match in HSK 1');
      await capture('hidden-by-level');
    },
  },
  grammar: {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Dictionary');
      await press(page, 'Grammar', 'tab');
      await search(page, '比', /比/);
      await capture('grammar-list');
      await press(page, /比.*HSK 2$/);
      await capture('grammar');
    },
  },
  word: {
    seed: seedExperiencedLearner(),
    async run(page, capture) {
      await openTab(page, 'Dictionary');
      await search(page, 'haishi', '还是');
      await press(page, /^还是,/);
      await capture('word');
      await press(page, /^Stroke order/);
      await page.waitForTimeout(2_000);
      await capture('stroke-order');
      await press(page, 'Trace');
      await traceStrokes(page, '还', 0, 3);
      await capture('stroke-tracing');
      await traceStrokes(page, '还', 3);
      await capture('stroke-finished');
    },
  },
  'removed-entry': {
    seed: seedNewLearner(),
    async run(page, capture) {
      await openTab(page, 'Dictionary');
      await search(page, 'nihao', '你好');
      await press(page, /^你好,/);
      const keptWords = content.getWords(1).filter(({ hanzi }) => hanzi !== '你好');
      await publishRemoval(page, 'words', keptWords);
      await page.getByText('No longer in the dictionary').waitFor();
      await capture('removed-entry');
      await press(page, 'Go back');
      await page.getByLabel('Search the dictionary').waitFor();
    },
  },
};
