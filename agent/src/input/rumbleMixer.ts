import { RUMBLE_REFRESH_INTERVAL_MS, type Rumble } from '@armrest/shared';
import type { ForceFeedbackRequest, RumbleEffect } from '../host/inputHost.types';

const MAX_MAGNITUDE = 0xffff;
const LEVEL_STEP_COUNT = 100;

interface Playback {
  effect: RumbleEffect;
  repeatCount: number;
  isRunning: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Plays a game's effects as the kernel's ff-memless does for a real Xbox pad. It reports each change
 * of the motors' levels, and repeats a level above zero every `RUMBLE_REFRESH_INTERVAL_MS`.
 */
export class RumbleMixer {
  private readonly effectsById = new Map<number, RumbleEffect>();
  private readonly playbacksByEffectId = new Map<number, Playback>();
  private rumble: Rumble = { strong: 0, weak: 0 };
  private refreshTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly onRumble: (rumble: Rumble) => void) {}

  applyRequest(request: ForceFeedbackRequest): void {
    const { effectId } = request;
    if (request.kind === 'upload') this.effectsById.set(effectId, request.effect);
    if (request.kind === 'erase') this.effectsById.delete(effectId);
    // An upload restarts an effect that is playing, and does not start any other.
    const currentRepeatCount = this.playbacksByEffectId.get(effectId)?.repeatCount ?? 0;
    this.playEffect(effectId, request.kind === 'play' ? request.repeatCount : currentRepeatCount);
  }

  eraseAllEffects(): void {
    for (const effectId of this.effectsById.keys()) this.applyRequest({ kind: 'erase', effectId });
  }

  /** A `repeatCount` of 0 stops the effect. */
  private playEffect(effectId: number, repeatCount: number): void {
    clearTimeout(this.playbacksByEffectId.get(effectId)?.timer);
    this.playbacksByEffectId.delete(effectId);
    const effect = this.effectsById.get(effectId);
    if (effect && repeatCount > 0) {
      const playback: Playback = { effect, repeatCount, isRunning: false };
      this.playbacksByEffectId.set(effectId, playback);
      if (effect.delayMs === 0) this.startPlayback(effectId, playback);
      else
        playback.timer = setTimeout(() => this.startPlayback(effectId, playback), effect.delayMs);
    }
    this.reportChange();
  }

  private startPlayback(effectId: number, playback: Playback): void {
    const { effect, repeatCount } = playback;
    playback.isRunning = true;
    if (effect.durationMs > 0) {
      playback.timer = setTimeout(
        () => this.playEffect(effectId, repeatCount - 1),
        effect.durationMs,
      );
    }
    this.reportChange();
  }

  private reportChange(): void {
    const rumble = {
      strong: this.computeLevel('strongMagnitude'),
      weak: this.computeLevel('weakMagnitude'),
    };
    if (rumble.strong === this.rumble.strong && rumble.weak === this.rumble.weak) return;
    this.rumble = rumble;
    clearInterval(this.refreshTimer);
    if (rumble.strong > 0 || rumble.weak > 0) {
      this.refreshTimer = setInterval(() => this.onRumble(rumble), RUMBLE_REFRESH_INTERVAL_MS);
    }
    this.onRumble(rumble);
  }

  private computeLevel(motor: 'strongMagnitude' | 'weakMagnitude'): number {
    const magnitude = [...this.playbacksByEffectId.values()]
      .filter(({ isRunning }) => isRunning)
      .reduce((sum, { effect }) => sum + effect[motor], 0);
    const level = Math.min(magnitude / MAX_MAGNITUDE, 1);
    return Math.round(level * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT;
  }
}
