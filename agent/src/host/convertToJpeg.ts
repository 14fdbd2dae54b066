/// <reference types="bun" />

/** Bun decodes, resizes and encodes on a worker thread, so input events are not delayed. */
export function convertToJpeg(imagePath: string, maxWidthPx: number): Promise<Uint8Array> {
  return new Bun.Image(imagePath)
    .resize(maxWidthPx, undefined, { filter: 'box', withoutEnlargement: true })
    .jpeg()
    .bytes();
}
