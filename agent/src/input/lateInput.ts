import type { InputMessage } from '@armrest/shared';

// Five times the drift between two crystal oscillators of 100 ppm.
const MAX_CLOCK_DRIFT_RATIO = 0.001;

/**
 * Returns a function that computes how much longer a message was in transit than the fastest one of
 * its channel. The unknown offset between the phone's clock and the agent's cancels out.
 */
export function createDelayEstimator(): (sentAtMs: number, receivedAtMs: number) => number {
  let minTransitMs = Infinity;

  return function estimateDelayMs(sentAtMs, receivedAtMs) {
    // Slowing the agent's clock keeps a slow phone clock from accumulating into a delay.
    const transitMs = receivedAtMs * (1 - MAX_CLOCK_DRIFT_RATIO) - sentAtMs;
    minTransitMs = Math.min(minTransitMs, transitMs);
    return transitMs - minTransitMs;
  };
}

/**
 * True for presses, clicks and motion, and for a text that the phone keeps until it is confirmed. A
 * release is applied however late it is.
 */
export function isDroppedWhenLate(message: InputMessage): boolean {
  switch (message.t) {
    case 'btn':
    case 'mouse_button':
      return message.d === 1;
    case 'axis':
      return message.v !== 0;
    case 'rel':
    case 'scroll':
    case 'click':
    case 'key':
    case 'shortcut':
    case 'type_text':
      return true;
    case 'text':
    case 'query_text':
    case 'ping':
    case 'pad_mode':
    case 'release_inputs':
    case 'recreate_devices':
      return false;
  }
}
