import {
  isSpecialKey,
  KEYSTROKE_INTERVAL_MS,
  MAX_INPUT_TEXT_LENGTH,
  type InputMessage,
  type Shortcut,
  type TextResult,
} from '@armrest/shared';
import { hasFullKeyboard, type ChannelStatusStore } from '../channelStatus';

// An agent without the full keyboard reports an error after it has read the layout, or not at all.
const LEGACY_ERROR_TIMEOUT_MS = 300;

export interface TextRequest {
  /** Unique across restarts of the app. */
  id: string;
  text: string;
  /** Pressed only after the whole text was typed. */
  shortcut?: Shortcut;
  /** Forbids the agent to replace a character with a similar one. */
  isVerbatim?: boolean;
}

/** With `disconnected` nothing was sent. With `no_response` the agent may have typed the text. */
export interface TextOutcome extends Omit<TextResult, 'errorCode'> {
  errorCode?: TextResult['errorCode'] | 'disconnected' | 'no_response';
}

/** Uses the `key` message where it can, because every agent version accepts that. */
export function encodeShortcut({ k, m }: Shortcut): InputMessage {
  return m.length === 0 && isSpecialKey(k) ? { t: 'key', k } : { t: 'shortcut', k, m };
}

/** Sends texts, and matches the agent's results to them. */
export class TextSender {
  private readonly resolversById = new Map<string, (outcome: TextOutcome) => void>();

  constructor(
    private readonly statusStore: ChannelStatusStore,
    private readonly sendMessage: (message: InputMessage) => void,
  ) {
    statusStore.subscribe(({ state }) => {
      if (state === 'connected') return;
      for (const id of this.resolversById.keys()) {
        this.resolveText(id, { typedLength: 0, errorCode: 'no_response' });
      }
    });
  }

  async typeText(request: TextRequest): Promise<TextOutcome> {
    const { id, text, shortcut, isVerbatim } = request;
    const status = this.statusStore.getState();
    if (text.length > MAX_INPUT_TEXT_LENGTH)
      return { typedLength: 0, errorCode: 'payload_too_large' };
    if (status.state !== 'connected') return { typedLength: 0, errorCode: 'disconnected' };
    if (!hasFullKeyboard(status)) return this.typeLegacyText(request);
    return this.sendRequest(id, { t: 'type_text', id, s: text, shortcut, isVerbatim });
  }

  queryText(id: string): Promise<TextOutcome> {
    return this.sendRequest(id, { t: 'query_text', id });
  }

  resolveText(id: string, outcome: TextOutcome): void {
    this.resolversById.get(id)?.(outcome);
    this.resolversById.delete(id);
  }

  private sendRequest(id: string, message: InputMessage): Promise<TextOutcome> {
    return new Promise((resolve) => {
      this.resolversById.set(id, resolve);
      this.sendMessage(message);
    });
  }

  /** The `text` message has no result, so a text counts as typed when no error follows it. */
  private async typeLegacyText({ id, text, shortcut }: TextRequest): Promise<TextOutcome> {
    const durationMs = LEGACY_ERROR_TIMEOUT_MS + text.length * KEYSTROKE_INTERVAL_MS;
    const timer = setTimeout(() => this.resolveText(id, { typedLength: text.length }), durationMs);
    const unsubscribe = this.statusStore.subscribe(({ inputError }, previousStatus) => {
      if (!inputError || inputError === previousStatus.inputError) return;
      const { errorCode, characters } = inputError;
      // That agent skips untypable characters and types the others.
      const typedLength = errorCode === 'untypable_character' ? text.length : 0;
      this.resolveText(id, { typedLength, errorCode, characters });
    });

    const outcome = await this.sendRequest(id, { t: 'text', s: text });
    clearTimeout(timer);
    unsubscribe();
    if (shortcut && !outcome.errorCode) this.sendMessage(encodeShortcut(shortcut));
    return outcome;
  }
}
