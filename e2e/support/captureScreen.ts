import { typeScale } from '../../theme/tokens';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = 'output/screenshots';
const ANIMATION_DURATION_MS = 450;

/** The last format restores the default viewport. */
const FORMATS = [
  { name: 'small', width: 360, height: 640, fontScale: 1 },
  { name: 'large-text', width: 360, height: 640, fontScale: 1.3 },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
  { name: 'phone', width: 390, height: 844, fontScale: 1 },
];

/** Emulates the system text size, including the limit that `isScaleLimited` sets on a phone. */
function buildFontScaleCss(fontScale: number) {
  const rules = Object.entries(typeScale).map(
    ([name, [size, lineHeight]]) =>
      `body .text-${name} { font-size: calc(${size}px * var(--font-scale)); line-height: calc(${lineHeight}px * var(--font-scale)); }`,
  );
  return `body { --font-scale: ${fontScale}; } [data-testid="scale-limited-text"] { --font-scale: ${Math.min(fontScale, 1.1)}; } body .text-input { font-size: calc(${typeScale.control[0]}px * var(--font-scale)); } ${rules.join(' ')}`;
}

/**
 * Saves the current screen as `<format>/<name>.png`. Each format waits for expectedText and scrolls
 * it into view. SCREENSHOT_FORMATS=phone,small selects formats.
 */
export async function captureScreen(phone: Phone, name: string, expectedText?: string | RegExp) {
  const { page } = phone;
  const selectedNames = process.env.SCREENSHOT_FORMATS?.split(',');
  // Content that fits the tablet loses its scroll offset, which the next format needs.
  const scrollOffsets = await page.evaluateHandle(() =>
    Array.from(document.querySelectorAll('div'))
      .filter(element => element.scrollTop > 0)
      .map(element => ({ element, scrollTop: element.scrollTop })),
  );
  for (const format of FORMATS.filter(
    candidate => selectedNames?.includes(candidate.name) ?? true,
  )) {
    await page.setViewportSize({ width: format.width, height: format.height });
    const style = await page.addStyleTag({ content: buildFontScaleCss(format.fontScale) });
    await scrollOffsets.evaluate(offsets =>
      offsets.forEach(({ element, scrollTop }) => Object.assign(element, { scrollTop })),
    );
    if (expectedText) {
      await phone.getText(expectedText).first().scrollIntoViewIfNeeded();
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${format.name}/${name}.png` });
    await style.evaluate(element => element.remove());
  }
}
