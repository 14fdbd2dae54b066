import {
  MAX_INPUT_TEXT_LENGTH,
  pollUntil,
  waitForDelay,
  type ChannelErrorEvent,
  type TextResult,
} from '@armrest/shared';
import { KEY_CAPSLOCK } from '../host/evdevCodes';
import type { InputDevice } from '../host/inputHost.types';
import type { KeyboardSession } from './keyboardSession';
import { KeystrokeWriter } from './keystrokeWriter';
import { createTypingPlan, type TypingJob, type TypingPlan } from './typingPlan';

const MAX_QUEUED_CHARACTER_COUNT = 2 * MAX_INPUT_TEXT_LENGTH;
const CAPS_LOCK_LED_TIMEOUT_MS = 500;

/** Types texts and shortcuts in the order of arrival, without blocking other input. */
export class VirtualKeyboard {
  private readonly writer: KeystrokeWriter;
  private readonly confirmedJobsController = new AbortController();
  private unconfirmedJobsController = new AbortController();
  private queuedCharacterCount = 0;

  constructor(
    private readonly device: InputDevice,
    private readonly session: KeyboardSession,
    private readonly reportError: (event: ChannelErrorEvent) => void,
  ) {
    this.writer = new KeystrokeWriter(device);
  }

  /** Continues when the channel closes, because the phone can query the result later. */
  runConfirmedJob(job: TypingJob): Promise<TextResult> {
    return this.enqueueJob(job, this.confirmedJobsController.signal);
  }

  /** Reports only a failure, through `reportError`. */
  async runUnconfirmedJob(job: TypingJob): Promise<void> {
    const { signal } = this.unconfirmedJobsController;
    const { typedLength, errorCode, characters } = await this.enqueueJob(job, signal);
    if (!errorCode || signal.aborted) return;
    const message = `Typing failed: errorCode=${errorCode} typedLength=${typedLength}`;
    this.reportError({ t: 'error', errorCode, message, characters });
  }

  cancelUnconfirmedJobs(): void {
    this.unconfirmedJobsController.abort();
    this.unconfirmedJobsController = new AbortController();
    this.writer.releaseKeystroke();
  }

  /** Call this before the device is destroyed. */
  cancelAllJobs(): void {
    this.confirmedJobsController.abort();
    this.cancelUnconfirmedJobs();
  }

  private async enqueueJob(job: TypingJob, signal: AbortSignal): Promise<TextResult> {
    const characterCount = Math.max(job.text.length, 1);
    if (this.queuedCharacterCount + characterCount > MAX_QUEUED_CHARACTER_COUNT) {
      return { typedLength: 0, errorCode: 'rate_limited' };
    }
    this.queuedCharacterCount += characterCount;
    try {
      return await this.session.runExclusively(() => this.runJob(job, signal));
    } catch (error) {
      this.session.logFailure(error);
      return { typedLength: 0, errorCode: 'internal_error' };
    } finally {
      this.queuedCharacterCount -= characterCount;
    }
  }

  private async runJob(job: TypingJob, signal: AbortSignal): Promise<TextResult> {
    if (signal.aborted) return { typedLength: 0, errorCode: 'interrupted' };
    await this.waitForAdoption();
    const plan = await createTypingPlan(job, this.session.readKeymap);
    if (plan.untypableCharacters.length === 0) return this.typePlan(plan, signal);

    const result = job.skipsUntypableCharacters
      ? await this.typePlan(plan, signal)
      : { typedLength: 0 };
    return { ...result, errorCode: 'untypable_character', characters: plan.untypableCharacters };
  }

  private async waitForAdoption(): Promise<void> {
    const ageMs = performance.now() - this.device.createdAtMs;
    const remainingMs = this.session.readAdoptionDelayMs() - ageMs;
    if (remainingMs > 0) await waitForDelay(remainingMs);
  }

  /**
   * When the LED stays on, the compositor keeps one state per keyboard, so the first press has
   * locked this keyboard and a second one unlocks it.
   */
  private async turnOffCapsLock(signal: AbortSignal): Promise<void> {
    const isOff = () => !this.session.isCapsLockOn();
    const pressCapsLock = async () => {
      if (!signal.aborted) await this.writer.tapKeystroke([KEY_CAPSLOCK]);
    };
    if (isOff()) return;
    await pressCapsLock();
    if (!(await pollUntil(isOff, { timeoutMs: CAPS_LOCK_LED_TIMEOUT_MS }))) await pressCapsLock();
  }

  private async typePlan(
    { characters, shortcutKeystroke }: TypingPlan,
    signal: AbortSignal,
  ): Promise<TextResult> {
    if (characters.length > 0) await this.turnOffCapsLock(signal);
    // A text field reads events, but a single key can be meant for a game that polls.
    const isSingleKeystroke = characters.flatMap(({ sequence }) => sequence).length === 1;
    let typedLength = 0;
    for (const { sequence, length } of characters) {
      if (signal.aborted) return { typedLength, errorCode: 'interrupted' };
      if (isSingleKeystroke) await this.writer.tapKeystroke(sequence.flat());
      else await this.writer.typeKeySequence(sequence);
      typedLength += length;
    }
    if (!shortcutKeystroke) return { typedLength };
    if (signal.aborted) return { typedLength, errorCode: 'interrupted' };
    await this.writer.tapKeystroke(shortcutKeystroke);
    return { typedLength };
  }
}
