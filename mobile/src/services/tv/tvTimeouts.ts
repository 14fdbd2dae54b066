export const CONNECT_TIMEOUT_MS = 3000;
export const REPLY_TIMEOUT_MS = 5000;
/** Shorter than the 120 s of LG's prompt, so that an expired prompt is not reported as denied. */
export const PAIRING_TIMEOUT_MS = 115_000;
export const POWER_ON_TIMEOUT_MS = 30_000;
/** A TV keeps reporting that it is on for some seconds of its shutdown. */
export const POWER_OFF_TIMEOUT_MS = 10_000;
