import type { Palette } from './palettes';
import { drawLine } from './shapes';

const SANS_FAMILIES = "Inter, 'Helvetica Neue', Arial, 'DejaVu Sans', sans-serif";
const SERIF_FAMILIES = "Georgia, 'DejaVu Serif', 'Noto Serif', serif";
const TITLE_WIDTH = 250;
const MAX_FONT_SIZE = 44;
const LAST_BASELINE_Y = 408;

/** `glyphWidth` is the mean advance as a fraction of the font size. */
export const LETTERINGS = {
  block: { glyphWidth: 0.76, style: `font-family="${SANS_FAMILIES}" font-weight="900"` },
  serif: { glyphWidth: 0.84, style: `font-family="${SERIF_FAMILIES}" font-weight="700"` },
  slanted: {
    glyphWidth: 0.76,
    style: `font-family="${SANS_FAMILIES}" font-weight="800" font-style="italic"`,
  },
  spaced: {
    glyphWidth: 0.95,
    style: `font-family="${SANS_FAMILIES}" font-weight="300" letter-spacing="7"`,
  },
};

/** Sets the last word of `title` on a line of its own, as large as fits. */
export function drawTitle(
  title: string,
  lettering: keyof typeof LETTERINGS,
  palette: Palette,
): string {
  const { glyphWidth, style } = LETTERINGS[lettering];
  const lines = title.toUpperCase().split(/ (?=\S{2,}(?: \d)?$)/);
  const longestLength = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.min(MAX_FONT_SIZE, TITLE_WIDTH / (longestLength * glyphWidth));
  const elements = lines.toReversed().map((line, index) => {
    const y = LAST_BASELINE_Y - index * fontSize * 1.05;
    return `<text x="150" y="${y}" text-anchor="middle" font-size="${fontSize}" fill="${palette.light}" ${style}>${line.replaceAll('&', '&amp;')}</text>`;
  });
  return elements.join('') + drawLine('M132 426h36', palette.horizon, 2);
}
