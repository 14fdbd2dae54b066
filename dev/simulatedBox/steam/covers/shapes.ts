import type { Palette } from './palettes';

/** Every coordinate in this directory is on a canvas of this size. */
export const COVER_WIDTH = 300;
export const COVER_HEIGHT = 450;

/** Returns a repeatable pseudo-random number in the range. */
export type Sampler = (minimum: number, maximum: number) => number;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
}

/** Draws a silhouette whose colour goes from the sky's (`proximity` 0) to the shadow's (1). */
export function drawSilhouette(path: string, palette: Palette, proximity: number): string {
  return drawPath(path, palette.sky) + drawPath(path, palette.shadow, proximity);
}

export function drawSun(x: number, y: number, radius: number, { light }: Palette): string {
  return drawCircle(x, y, radius * 3.2, 'url(#glow)') + drawCircle(x, y, radius, light);
}

export function drawStars(maximumY: number, { light }: Palette, sample: Sampler): string {
  return repeatShape(maximumY / 4, () =>
    drawCircle(sample(0, 300), sample(0, maximumY), sample(0.4, 1.3), light, sample(0.3, 1)),
  );
}

/** Returns the path of a mountain range that fills the canvas below `baseY`. */
export function traceRidge(baseY: number, height: number, sample: Sampler): string {
  const period = sample(120, 190);
  const phase = sample(0, period);
  const points = repeatShape(26, (index) => {
    const x = index * 12;
    const elevation = Math.abs(((x + phase) % period) / period - 0.5) * 2;
    return `L${x} ${baseY - height * (elevation + sample(-0.09, 0.09))}`;
  });
  return `M0 450${points}V450Z`;
}
