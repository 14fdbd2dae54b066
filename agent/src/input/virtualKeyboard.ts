import {
  EDGE_GAP_MS,
  MAX_INPUT_TEXT_LENGTH,
  TAP_HOLD_MS,
  waitForDelay,
  type ChannelErrorEvent,
  type InputMessage,
} from '@armrest/shared';
import { EV_KEY } from '../host/evdevCodes';
import type { InputDevice, KeySequence, Keystroke } from '../host/inputHost.types';
import { SPECIAL_KEY_CODES } from './deviceDescriptors';
import type { KeymapReader } from './layout/keyboardLayout';
import { convertTextToKeySequences } from './keySequences';

// evdev buffers 64 events per reader and discards them all on overflow. A keystroke has at most 8,
// so a compositor can stall for three frames without losing one.
const KEYSTROKE_INTERVAL_MS = 8;
const MAX_QUEUED_CHARACTER_COUNT = 2 * MAX_INPUT_TEXT_LENGTH;

type KeyboardMessage = Extract<InputMessage, { t: 'text' | 'key' }>;

/** Types texts and special keys in the order of arrival, without blocking other input. */
export class VirtualKeyboard {
  private queue = Promise.resolve();
  private queuedCharacterCount = 0;
  private abortController = new AbortController();
  private heldKeystroke: Keystroke | null = null;

  constructor(
    private readonly device: InputDevice,
    private readonly readKeymap: KeymapReader,
    private readonly reportError: (event: ChannelErrorEvent) => void,
  ) {}

  enqueueMessage(message: KeyboardMessage): void {
    const characterCount = message.t === 'text' ? message.s.length : 1;
    if (characterCount === 0) return;
    if (this.queuedCharacterCount + characterCount > MAX_QUEUED_CHARACTER_COUNT) {
      this.reportError({
        t: 'error',
        errorCode: 'rate_limited',
        message: `Keyboard queue is full: maxCharacterCount=${MAX_QUEUED_CHARACTER_COUNT}`,
      });
      return;
    }
    const { signal } = this.abortController;
    this.queuedCharacterCount += characterCount;
    this.queue = this.queue.then(async () => {
      if (!signal.aborted) await this.typeMessage(message, signal);
      this.queuedCharacterCount -= characterCount;
    });
  }

  cancelTyping(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.releaseKeystroke();
  }

  private async typeMessage(message: KeyboardMessage, signal: AbortSignal): Promise<void> {
    try {
      const sequences = await this.resolveKeySequences(message);
      // A text field reads events, but a single key can be meant for a game that polls.
      const isSingleKeystroke = sequences.flat().length === 1;
      for (const sequence of sequences) {
        if (signal.aborted) return;
        if (isSingleKeystroke) await this.tapKeystroke(sequence.flat());
        else await this.typeKeySequence(sequence);
      }
    } catch (error) {
      this.reportError({
        t: 'error',
        errorCode: 'internal_error',
        message: `Typing failed: cause=${String(error)}`,
      });
    }
  }

  private async resolveKeySequences(message: KeyboardMessage): Promise<KeySequence[]> {
    if (message.t === 'key') {
      const sequence = [[SPECIAL_KEY_CODES[message.k]]];
      return [sequence];
    }
    const keymap = await this.readKeymap();
    const { sequences, untypableCharacters } = convertTextToKeySequences(message.s, keymap);
    if (untypableCharacters.length > 0) {
      this.reportError({
        t: 'error',
        errorCode: 'untypable_character',
        message: `Keyboard layout lacks characters: characterCount=${untypableCharacters.length}`,
        characters: untypableCharacters,
      });
    }
    return sequences;
  }

  private async tapKeystroke(keystroke: Keystroke): Promise<void> {
    this.pressKeystroke(keystroke);
    await waitForDelay(TAP_HOLD_MS);
    this.releaseKeystroke();
    await waitForDelay(EDGE_GAP_MS);
  }

  /** Writes synchronously, so no interruption can leave a dead key pending. */
  private async typeKeySequence(sequence: KeySequence): Promise<void> {
    for (const keystroke of sequence) {
      this.pressKeystroke(keystroke);
      this.releaseKeystroke();
    }
    await waitForDelay(sequence.length * KEYSTROKE_INTERVAL_MS);
  }

  private pressKeystroke(keystroke: Keystroke): void {
    this.heldKeystroke = keystroke;
    this.writeKeys(keystroke, 1);
  }

  private releaseKeystroke(): void {
    if (this.heldKeystroke) this.writeKeys(this.heldKeystroke.toReversed(), 0);
    this.heldKeystroke = null;
  }

  private writeKeys(codes: readonly number[], value: number): void {
    this.device.writeEvents(codes.map((code) => ({ type: EV_KEY, code, value })));
  }
}
