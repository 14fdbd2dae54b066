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

export function drawMountains(palette: Palette, sample: Sampler): string {
  const ridges = repeatShape(4, (index) => {
    const ridge = traceRidge(235 + index * 42, 85 - index * 12, sample);
    return drawSilhouette(ridge, palette, 0.08 + index * 0.29);
  });
  const sun = drawSun(sample(80, 220), 135, 40, palette);
  return sun + drawBirds(palette, sample) + ridges;
}

export function drawSea(palette: Palette, sample: Sampler): string {
  const sunX = sample(90, 130);
  const reflections = repeatShape(16, (index) => {
    const width = sample(14, 70);
    const path = `M${sunX - width / 2 + sample(-16, 16)} ${250 + index * 6}h${width}`;
    return drawLine(path, palette.light, 2, 0.8 - index * 0.045);
  });
  const boat = 'M160 276h88l-14 16h-60ZM205 270V150q42 66 38 120ZM199 270V172q-14 60-38 98Z';
  const waves = repeatShape(3, (index) => {
    const path = `M${sample(-70, 0)} ${305 + index * 30}q25-14 50 0${'t50 0'.repeat(7)}V450H-70Z`;
    return drawPath(path, palette.shadow, 0.4);
  });
  const water = drawSilhouette('M0 244H300V450H0Z', palette, 0.15);
  const sky = drawSun(sunX, 205, 56, palette) + drawBirds(palette, sample);
  return sky + water + reflections + drawPath(boat, palette.shadow) + waves;
}

export function drawForest(palette: Palette, sample: Sampler): string {
  const tracePine = (x: number, y: number, height: number) =>
    repeatShape(6, (tier) => {
      const halfWidth = height * (0.07 + tier * 0.03);
      return `M${x} ${y - height + tier * height * 0.14}l${halfWidth} ${height * 0.3}h${-2 * halfWidth}Z`;
    });
  const rows = repeatShape(3, (row) => {
    const y = 255 + row * 48;
    const pines = repeatShape(14, (index) =>
      tracePine(index * (23 + row * 5) + sample(-6, 6), y + 4, sample(50, 80) + row * 10),
    );
    return drawSilhouette(`${pines}M0 ${y}H300V450H0Z`, palette, 0.1 + row * 0.3);
  });
  const foreground = tracePine(10, 400, sample(300, 360)) + tracePine(292, 400, sample(240, 320));
  const fireflies = repeatShape(16, () => drawSun(sample(20, 280), sample(230, 330), 1.4, palette));
  const sun = drawSun(sample(130, 180), 130, 44, palette);
  return sun + rows + drawPath(`${foreground}M0 390H300V450H0Z`, palette.shadow) + fireflies;
}

export function drawDunes(palette: Palette, sample: Sampler): string {
  const dunes = repeatShape(4, (index) => {
    const y = 245 + index * 36;
    const rise = (index % 2 === 0 ? 1 : -1) * sample(35, 60);
    const crest = `M0 ${y}C90 ${y - rise} 170 ${y + rise} 300 ${y - rise / 3}`;
    const dune = drawSilhouette(`${crest}V450H0Z`, palette, 0.1 + index * 0.25);
    return dune + drawLine(crest, palette.horizon, 1.2, 0.6);
  });
  const x = sample(90, 130);
  const pyramid =
    drawSilhouette(`M${x} 150l100 125h-200Z`, palette, 0.12) +
    drawPath(`M${x} 150l-24 125h-76Z`, palette.shadow, 0.45);
  return (
    drawSun(x + 95, 125, 38, palette) +
    drawCircle(x - 20, 70, 11, palette.light, 0.7) +
    pyramid +
    dunes
  );
}

export function drawAurora(palette: Palette, sample: Sampler): string {
  const phase = sample(0, 6);
  const curtain = repeatShape(200, (index) => {
    const x = (index % 100) * 3;
    const y = (index < 100 ? 120 : 190) + 34 * Math.sin(index / 15 + phase) - x / 8;
    return drawPath(`M${x} ${y}h3v${-sample(60, 100)}h-3Z`, 'url(#curtain)');
  });
  const mast = 'M186 335L200 205L214 335M189 310l20-24h-18l15-24h-12l10-24';
  const rings = repeatShape(3, (index) =>
    drawCircle(200, 203, 14 + index * 13, palette.light, 0.1),
  );
  return [
    drawStars(260, palette, sample),
    curtain,
    drawSilhouette(traceRidge(300, 55, sample), palette, 0.1),
    rings,
    drawLine(mast, palette.shadow, 3),
    drawSun(200, 203, 4, palette),
    drawSilhouette(traceRidge(335, 20, sample), palette, 0.85),
  ].join('');
}

export function drawBalloons(palette: Palette, sample: Sampler): string {
  const traceEnvelope = (width: number) =>
    `M${-width / 5} 58C${-width * 1.3} 5 ${-width} -50 0-50C${width} -50 ${width * 1.3} 5 ${width / 5} 58Z`;
  const stripes = [palette.zenith, palette.light, palette.horizon, palette.zenith]
    .map((fill, index) => drawPath(traceEnvelope(50 - index * 14), fill))
    .join('');
  const basket =
    drawLine('M-9 58l3 12M9 58l-3 12', palette.shadow, 1) +
    drawPath('M-8 69h16l-2 11h-12Z', palette.shadow);
  const balloons = [
    `translate(${sample(160, 190)} 135) scale(1.35)`,
    `translate(62 ${sample(170, 200)}) scale(.6)`,
    'translate(262 225) scale(.32)',
  ].map((transform) => `<g transform="${transform}">${stripes}${basket}</g>`);
  const clouds = repeatShape(3, (row) => {
    const arcs = repeatShape(9, () => `a26 24 0 0 1 ${sample(40, 50)} ${sample(-9, 9)}`);
    return drawSilhouette(`M-20 ${300 + row * 32}${arcs}V450H-20Z`, palette, row * 0.35);
  });
  return (
    drawStars(110, palette, sample) + drawSun(110, 285, 30, palette) + clouds + balloons.join('')
  );
}

function drawBirds({ shadow }: Palette, sample: Sampler): string {
  return repeatShape(4, () =>
    drawLine(`M${sample(30, 260)} ${sample(50, 120)}q5-5 8 1q3-6 8-1`, shadow, 1.4, 0.8),
  );
}
