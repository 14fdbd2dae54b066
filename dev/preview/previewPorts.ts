const DEFAULT_PREVIEW_PORT = 8081;
const CONTROL_PORT_OFFSET = 9;
const MAX_PREVIEW_PORT = 65_535 - CONTROL_PORT_OFFSET;

/** Returns the port of the control page and the socket bridge. */
export function getControlPort(previewPort: number): number {
  return previewPort + CONTROL_PORT_OFFSET;
}

export function parsePreviewPort(text = String(DEFAULT_PREVIEW_PORT)): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1 && port <= MAX_PREVIEW_PORT) return port;
  throw new Error(`Port must be an integer from 1 to ${MAX_PREVIEW_PORT}: port=${text}`);
}
