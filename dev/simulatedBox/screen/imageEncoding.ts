import { readFile } from 'node:fs/promises';
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { decode, encode } from 'jpeg-js';

const JPEG_QUALITY = 85;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

// The JPEG encoder is JavaScript, so each of the few pictures is encoded once per process.
const imagesByKey = new Map<string, Buffer>();

export function renderSvg(svg: string, format: 'png' | 'jpeg'): Buffer {
  const key = format + svg;
  const image =
    imagesByKey.get(key) ??
    encodeImage(new Resvg(svg, { font: { loadSystemFonts: false } }).render(), format);
  imagesByKey.set(key, image);
  return image;
}

/** Stands in for `Bun.Image`, and like it rejects a missing file or a truncated PNG. */
export async function convertToJpeg(imagePath: string, maxWidthPx: number): Promise<Uint8Array> {
  const image = await readFile(imagePath);
  const isPng = imagePath.endsWith('.png');
  if (isPng && !image.subarray(-8).includes('IEND')) {
    throw new Error(`PNG is truncated: imagePath=${imagePath}`);
  }
  const size = isPng ? readPngSize(image) : decode(image);
  const width = Math.min(size.width, maxWidthPx);
  const sizeAttributes = `width="${width}" height="${(size.height * width) / size.width}"`;
  const dataUrl = `data:image/${isPng ? 'png' : 'jpeg'};base64,${image.toString('base64')}`;
  return renderSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" ${sizeAttributes}><image ${sizeAttributes} href="${dataUrl}"/></svg>`,
    'jpeg',
  );
}

/** Returns the size of `jpeg`, and the red, green and blue values of its center pixel. */
export function describeJpeg(jpeg: Uint8Array) {
  const { width, height, data } = decode(jpeg);
  const offset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * 4;
  return { width, height, centerColor: [...data.subarray(offset, offset + 3)] };
}

function encodeImage(image: RenderedImage, format: 'png' | 'jpeg'): Buffer {
  if (format === 'png') return image.asPng();
  const { pixels, width, height } = image;
  return encode({ data: pixels, width, height }, JPEG_QUALITY).data;
}

function readPngSize(png: Buffer): { width: number; height: number } {
  return { width: png.readUInt32BE(PNG_WIDTH_OFFSET), height: png.readUInt32BE(PNG_HEIGHT_OFFSET) };
}
