import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import toArray from 'lodash/toArray';

export interface Font {
  sizePx: number;
  isBold: boolean;
}

/** Advance widths in em that cover Helvetica (iOS), Roboto (Android) and Arial. */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/^[ijlI.,:;'’!| \u00a0]$/, 0.29],
  [/^[ftr()[\]/·°"-]$/, 0.38],
  [/^[mwMW%@—…]$/, 0.98],
  [/^[a-z\d«»?€_−+=<>*]$/, 0.58],
  [/^[!-~]$/, 0.76],
];
/** Emoji, ligatures and other scripts, which can come from a fallback font. */
const DEFAULT_WIDTH_EM = 1.4;
const BOLD_WIDTH_RATIO = 1.08;

const getCharacterWidthEm = memoize((character: string): number => {
  const baseCharacter = deburr(character);
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(baseCharacter))?.[1] ?? DEFAULT_WIDTH_EM;
});

function measureText(text: string, { sizePx, isBold }: Font): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidthEm(character);
  }
  return widthEm * sizePx * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/** Returns the units between which a line can break: words with their trailing space, or characters. */
function listSegments(paragraph: string, font: Font, maxWidthPx: number): string[] {
  const words = paragraph.match(/[^ ]+ ?| /g) ?? [];
  // toArray keeps an emoji sequence or a letter and its combining accent together.
  return words.flatMap(word =>
    measureText(word.trimEnd(), font) > maxWidthPx ? toArray(word) : word,
  );
}

function wrapParagraph(paragraph: string, font: Font, maxWidthPx: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthPx = 0;
  for (const segment of listSegments(paragraph, font, maxWidthPx)) {
    if (line && lineWidthPx + measureText(segment.trimEnd(), font) > maxWidthPx) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthPx = 0;
    }
    line += segment;
    lineWidthPx += measureText(segment, font);
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks text into lines of at most maxWidthPx, keeping its own line breaks. The web view never wraps
 * them again, so the height of a page does not depend on the phone's fonts.
 */
export function wrapText(text: string, font: Font, maxWidthPx: number): string[] {
  if (text === '') {
    return [];
  }
  return text
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .flatMap(paragraph => wrapParagraph(paragraph, font, maxWidthPx));
}
