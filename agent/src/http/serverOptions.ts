const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** By default an HTTP server checks for slow requests every 30 s, even with no connection. */
export const NO_POLLING_OPTIONS = { connectionsCheckingInterval: MAX_TIMER_DELAY_MS };
