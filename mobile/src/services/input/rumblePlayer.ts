import { RUMBLE_TIMEOUT_MS, type Rumble } from '@armrest/shared';
import type { InputChannel } from './inputChannel';

// An impact lasts about 50 ms on Android, so consecutive ones feel continuous.
const PULSE_INTERVAL_MS = 50;
// A phone has one motor. A pad's weak motor has the smaller mass.
const WEAK_MOTOR_WEIGHT = 0.6;

/**
 * Calls `playPulse` with a strength from 0 to 1 for as long as the pad of `channel` rumbles. Pulses
 * are used because iOS cannot cancel a vibration. Returns the function that stops playing.
 */
export function playRumble(
  channel: InputChannel,
  playPulse: (strength: number) => void,
): () => void {
  let strength = 0;
  let pulseTimer: ReturnType<typeof setInterval> | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function stopPulses(): void {
    clearInterval(pulseTimer);
    clearTimeout(expiryTimer);
    pulseTimer = undefined;
  }

  function handleRumble({ strong, weak }: Rumble): void {
    strength = Math.max(strong, weak * WEAK_MOTOR_WEIGHT);
    if (strength === 0) {
      stopPulses();
      return;
    }
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(stopPulses, RUMBLE_TIMEOUT_MS);
    if (pulseTimer !== undefined) return;
    pulseTimer = setInterval(() => playPulse(strength), PULSE_INTERVAL_MS);
    playPulse(strength);
  }

  const unsubscribeFromRumble = channel.subscribeToRumble(handleRumble);
  const unsubscribeFromStatus = channel.statusStore.subscribe(({ state }) => {
    if (state !== 'connected') stopPulses();
  });
  return () => {
    unsubscribeFromRumble();
    unsubscribeFromStatus();
    stopPulses();
  };
}
