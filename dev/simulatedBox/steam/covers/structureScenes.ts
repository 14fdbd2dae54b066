import type { Palette } from './palettes';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawSilhouette,
  drawStars,
  drawSun,
  repeatShape,
  traceRidge,
  type Sampler,
} from './shapes';

export function drawCity(palette: Palette, sample: Sampler): string {
  const drawTower = (x: number, top: number, row: number) => {
    const windows = repeatShape(36, (index) => {
      const path = `M${x + 5 + (index % 3) * 9} ${top + 8 + Math.floor(index / 3) * 11}h4v5h-4Z`;
      return sample(0, 1) < 0.35 ? drawPath(path, palette.horizon, 0.4 + row * 0.25) : '';
    });
    const outline = `M${x} 450V${top}h15v${-sample(0, 20)}h2V${top}h15V450Z`;
    return drawSilhouette(outline, palette, 0.2 + row * 0.37) + windows;
  };
  const rows = repeatShape(3, (row) =>
    repeatShape(9, (index) => drawTower(index * 38 - row * 13, sample(130, 215) + row * 48, row)),
  );
  return drawStars(150, palette, sample) + drawSun(sample(80, 220), 115, 50, palette) + rows;
}

export function drawGrid(palette: Palette, sample: Sampler): string {
  const bands = repeatShape(7, (index) => `M0 ${152 + index * 12}H300v${10 - index}H0Z`);
  const sun = `<clipPath id="bands"><path d="M0 0H300V150H0Z${bands}"/></clipPath>
    <g clip-path="url(#bands)">${drawCircle(150, 155, 80, 'url(#sphere)')}</g>`;
  const rays = repeatShape(21, (index) => `M${index * 15} 240L${index * 110 - 950} 450`);
  const rungs = repeatShape(10, (index) => `M0 ${240 + 2.4 * index ** 2}H300`);
  const car = 'M104 312v-24l12-6 10-16h48l10 16 12 6v24h-16v-6h-60v6Z';
  return [
    drawStars(200, palette, sample),
    drawCircle(150, 160, 170, 'url(#glow)'),
    sun,
    drawSilhouette(traceRidge(242, 30, sample), palette, 0.5),
    drawPath('M0 240H300V450H0Z', palette.shadow),
    drawLine(rays + rungs, palette.horizon, 1, 0.75),
    drawLine(car, palette.horizon, 3),
    drawPath(car, palette.shadow),
    drawLine('M112 293h20M168 293h20', palette.light, 4),
  ].join('');
}

export function drawPlanet(palette: Palette, sample: Sampler): string {
  const drawRings = (sweepFlag: number) =>
    repeatShape(3, (index) => {
      const radius = 112 + index * 12;
      const arc = `M${-radius} 0A${radius} ${radius / 4.5} 0 0 ${sweepFlag} ${radius} 0`;
      return drawLine(arc, palette.light, 3.5 - index, 0.85 - index * 0.2);
    });
  const nightSide = drawPath('M0-78A78 78 0 0 1 0 78A44 78 0 0 0 0-78Z', palette.shadow, 0.45);
  const planet = drawRings(1) + drawCircle(0, 0, 78, 'url(#sphere)') + nightSide + drawRings(0);
  return [
    drawPath('M0 0H300V450H0Z', palette.shadow, 0.85),
    drawStars(400, palette, sample),
    drawCircle(150, 165, 190, 'url(#glow)', 0.6),
    `<g transform="translate(150 165) rotate(${sample(-32, 24)})">${planet}</g>`,
    drawCircle(sample(30, 270), 48, 11, 'url(#sphere)'),
    drawCircle(150, 700, 392, palette.horizon, 0.7),
    drawCircle(150, 702, 392, palette.shadow),
  ].join('');
}

export function drawPortal(palette: Palette, sample: Sampler): string {
  const traceArch = (halfWidth: number) =>
    `M${150 - halfWidth} 300V185q0 ${-halfWidth} ${halfWidth} ${-halfWidth * 1.6}q${halfWidth} ${halfWidth * 0.6} ${halfWidth} ${halfWidth * 1.6}V300Z`;
  const arches = repeatShape(7, (index) => {
    const arch = traceArch(206 - index * 24);
    return (
      drawSilhouette(arch, palette, 0.96 - index * 0.16) +
      drawLine(arch, palette.horizon, 0.8, 0.35)
    );
  });
  const sparks = repeatShape(24, () => drawSun(sample(50, 250), sample(70, 290), 1, palette));
  return [
    drawPath('M0 0H300V450H0Z', palette.shadow),
    arches,
    drawCircle(150, 220, 140, 'url(#glow)'),
    drawPath(traceArch(38), palette.light),
    drawPath('M112 300h76L290 450H10Z', palette.horizon, 0.6),
    sparks,
    drawPath('M137 306l7-40h12l10 40Z', palette.shadow),
    drawCircle(150, 260, 7, palette.shadow),
  ].join('');
}
