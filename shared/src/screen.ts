export const SCREEN_FRAME_WIDTH_PX = 960;
/** The minimum time between the starts of two captures, for all phones together. */
export const SCREEN_CAPTURE_INTERVAL_MS = 1000;
export const SCREEN_CAPTURE_TIMEOUT_MS = 8000;
/** The response header with the time since the capture started, which needs no shared clock. */
export const SCREEN_FRAME_AGE_HEADER = 'frame-age-ms';
