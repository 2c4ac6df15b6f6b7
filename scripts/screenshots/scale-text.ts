import type { Page } from 'playwright-core';

type Fiber = {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Imitates the phone's text size setting, which a browser lacks, by zooming each text. React Native Web drops the
 * props that limit the scale, so they are read from the React tree. `useWindowDimensions().fontScale` stays 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
      const hostFiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
      let scale = requestedScale;
      // The components between this element and its parent element.
      for (let fiber = hostFiber.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
      }
      element.style.zoom = `${scale}`;
    }
  }, fontScale);
}
