import { colors } from './theme';

jest.mock('react-native', () => ({ Platform: { select: () => 'monospace' } }));

/** The channel at `index` (red, green, blue, alpha) of a hex colour, from 0 to 1. */
function readChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;
}

/** WCAG's relative luminance of `color`, drawn over a card. */
function getLuminance(color: string): number {
  const alpha = readChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = alpha * readChannel(color, index) + (1 - alpha) * readChannel(colors.card, index);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

// The screenshot audit cannot measure the contrast of text over a gradient.
test.each(['text', 'textSecondary', 'brand', 'positive', 'caution', 'danger'] as const)(
  "%s has a contrast of 4.5 on the brightest part of a card's sheen",
  (name) => {
    const contrast = (getLuminance(colors[name]) + 0.05) / (getLuminance(colors.sheen) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);
