export const PREVIEW_PORT = 8081;
/** Serves the control page and the socket bridge. */
export const CONTROL_PORT = 8090;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
