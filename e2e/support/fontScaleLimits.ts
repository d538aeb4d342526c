import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Applies `allowFontScaling` and `maxFontSizeMultiplier` to the mounted texts, as a phone does.
 * react-native-web drops both props, so they are read from each element's React fiber.
 */
export async function applyFontScaleLimits(page: Page, textSizePercent: number): Promise<void> {
  await page.locator('[dir=auto]').evaluateAll((elements: HTMLElement[], maxPercent) => {
    for (const element of elements) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        const limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        if (limit === undefined) continue;
        element.style.setProperty('text-size-adjust', `${Math.min(maxPercent, limit * 100)}%`);
        break;
      }
    }
  }, textSizePercent);
}
