export const LINE_HEIGHT_RATIO = 1.15;

/** An upper estimate of the mean width of bold glyphs, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.7;
const MIN_FONT_SIZE = 24;
const FONT_SIZE_STEP = 4;

/** Infinite if a word is longer than a line. */
function countLines(words: readonly string[], columnCount: number): number {
  let lineCount = 1;
  let lineLength = -1;
  for (const { length } of words) {
    if (length > columnCount) return Infinity;
    const isWrapped = lineLength + 1 + length > columnCount;
    lineCount += Number(isWrapped);
    lineLength = isWrapped ? length : lineLength + 1 + length;
  }
  return lineCount;
}

/** The largest size at which `text` fits the box without breaking a word. Browsers lack `adjustsFontSizeToFit`. */
export function fitFontSize(text: string, width: number, height: number): number {
  const words = text.split(/\s+/);
  for (let fontSize = Math.floor(height / LINE_HEIGHT_RATIO); fontSize > MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    const lineCount = countLines(words, width / (fontSize * CHARACTER_WIDTH_RATIO));
    if (lineCount * fontSize * LINE_HEIGHT_RATIO <= height) return fontSize;
  }
  return MIN_FONT_SIZE;
}
