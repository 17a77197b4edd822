import AxeBuilder from '@axe-core/playwright';

import { expect } from './app';
import { cachePath } from '../scripts/lib/paths';

const SIZES = [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 390, height: 844 },
];

/** The visible controls that are under 44 points, or reach past the side of the screen. */
const awkwardControls = (page) =>
  page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('switch'))
    .or(page.getByRole('radio'))
    .or(page.getByRole('link'))
    .or(page.getByRole('textbox'))
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.min(width, height) < 43.5 || left < 0 || right > innerWidth + 0.5;
        })
        .map((control) => control.ariaLabel),
    );

const accessFaults = async (page) =>
  (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html}`,
  );

/** A browser ignores the system's text size. This scales all but the texts that the app keeps fixed. */
const scaleText = (page, scale) =>
  page.evaluate((factor) => {
    const texts = [...document.querySelectorAll('[dir="auto"]')];
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.unscaled ??= [parseFloat(fontSize), parseFloat(lineHeight)];
      const [size, line] = text.unscaled;
      if (size <= 10 || size >= 40) continue;
      Object.assign(text.style, {
        fontSize: `${size * factor}px`,
        lineHeight: `${line * factor}px`,
      });
    }
  }, scale);

/**
 * Checks what is on screen at each size, in both themes and with large text, and leaves a
 * screenshot of each in `.cache/screens`.
 */
export async function checkScreen(page, name, checkLayout) {
  for (const [colorScheme, scale] of [
    ['dark', 1.3],
    ['light', 1],
  ]) {
    await page.emulateMedia({ colorScheme });
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await page.waitForTimeout(400);
      await scaleText(page, scale);
      await expect.poll(() => awkwardControls(page), { message: name }).toEqual([]);
      await checkLayout?.(page);
      await page.screenshot({
        path: cachePath('screens', `${name}-${colorScheme}-${size.width}.png`),
      });
    }
    expect.soft(await accessFaults(page), name).toEqual([]);
  }
}
