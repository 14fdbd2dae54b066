import type { Modifier, Shortcut } from '@armrest/shared';
import { v4 as createUuid } from 'uuid';
import { hasFullKeyboard, type ChannelStatus } from '../channelStatus';
import type { InputChannel } from '../inputChannel';
import {
  findInsertedCharacter,
  followsDraft,
  prependRequests,
  removeLastCharacter,
  type KeyboardDraftStore,
} from './keyboardDraft';
import type { TextOutcome, TextRequest } from './textSender';

interface QueuedRequest extends TextRequest {
  /** True when an earlier connection sent the text, so that only its outcome is missing. */
  wasSent?: boolean;
}

/**
 * Sends the draft and the keys in the order in which the user entered them. Text that the agent
 * does not confirm returns to the draft, and the keys that were queued after it are not pressed.
 */
export class RemoteKeyboard {
  /** The first request is in progress. */
  private readonly queue: QueuedRequest[] = [];
  private unconfirmedRequest: TextRequest | null = null;

  constructor(
    private readonly channel: InputChannel,
    readonly draftStore: KeyboardDraftStore,
  ) {
    channel.statusStore.subscribe((status, previousStatus) =>
      this.handleStatusChange(status, previousStatus),
    );
  }

  /** While a modifier is on, a typed character completes the shortcut instead. */
  changeText(nextText: string): void {
    const { text, modifiers } = this.draftStore.getState();
    const character = modifiers.length > 0 ? findInsertedCharacter(text, nextText) : null;
    if (character === null) this.draftStore.setState({ text: nextText, failure: null });
    else this.pressKey(character);
  }

  appendText(pastedText: string): void {
    this.draftStore.setState(({ text }) => ({ text: text + pastedText, failure: null }));
  }

  toggleModifier(modifier: Modifier): void {
    this.draftStore.setState(({ modifiers }) => ({
      modifiers: modifiers.includes(modifier)
        ? modifiers.filter((other) => other !== modifier)
        : [...modifiers, modifier],
    }));
  }

  /** Presses a special key or a character, with the modifiers that are on. */
  pressKey(key: string): void {
    const { text, modifiers } = this.draftStore.getState();
    if (key === 'Backspace' && text !== '') this.changeText(removeLastCharacter(text));
    else this.pressShortcut({ k: key, m: modifiers });
  }

  pressShortcut(shortcut: Shortcut): void {
    this.draftStore.setState({ modifiers: [] });
    const text = followsDraft(shortcut) ? this.takeDraftText() : '';
    this.enqueueRequest(this.createRequest(text, shortcut));
  }

  sendDraft(): void {
    this.enqueueRequest(this.createRequest(this.takeDraftText()));
  }

  /** A phone substitutes no punctuation in a password field, so there each character is intended. */
  private createRequest(text: string, shortcut?: Shortcut): TextRequest {
    return { id: createUuid(), text, shortcut, isVerbatim: this.draftStore.getState().isHidden };
  }

  private takeDraftText(): string {
    const { text } = this.draftStore.getState();
    this.draftStore.setState({ text: '' });
    return text;
  }

  private enqueueRequest(request: QueuedRequest): void {
    this.draftStore.setState({ failure: null });
    this.queue.push(request);
    if (this.queue.length === 1) void this.sendQueuedRequests();
  }

  private async sendQueuedRequests(): Promise<void> {
    for (let request = this.queue[0]; request; request = this.queue[0]) {
      const outcome = await this.sendRequest(request);
      this.queue.shift();
      if (outcome.errorCode) this.restoreUntypedText(request, outcome);
    }
    this.draftStore.setState({ isSending: false });
  }

  private async sendRequest(request: QueuedRequest): Promise<TextOutcome> {
    if (request.text === '') {
      if (request.shortcut) this.channel.pressShortcut(request.shortcut);
      return { typedLength: 0 };
    }
    this.draftStore.setState({ isSending: true });
    return request.wasSent ? this.channel.queryText(request.id) : this.channel.typeText(request);
  }

  private restoreUntypedText(request: TextRequest, failure: TextOutcome): void {
    if (failure.errorCode === 'no_response') this.unconfirmedRequest = request;
    // Agent 1.1.0 skips untypable characters, so what it typed is not a prefix of the text.
    const startIndex = failure.errorCode === 'untypable_character' ? 0 : failure.typedLength;
    const remainder = { ...request, text: request.text.slice(startIndex) };
    const requests = [remainder, ...this.queue.splice(0)];
    this.draftStore.setState(({ text }) => ({ text: prependRequests(requests, text), failure }));
  }

  private handleStatusChange(status: ChannelStatus, previousStatus: ChannelStatus): void {
    const { state, inputError } = status;
    if (inputError && inputError !== previousStatus.inputError) {
      const { errorCode, characters } = inputError;
      this.draftStore.setState({ failure: { typedLength: 0, errorCode, characters } });
    }
    if (state === previousStatus.state) return;
    this.draftStore.setState({ modifiers: [] });
    if (state === 'connected' && hasFullKeyboard(status)) this.queryUnconfirmedText();
  }

  /** Takes the text out of the draft again, so that it is not typed twice if it did arrive. */
  private queryUnconfirmedText(): void {
    const request = this.unconfirmedRequest;
    const { text } = this.draftStore.getState();
    this.unconfirmedRequest = null;
    if (!request || !text.startsWith(request.text)) return;
    this.draftStore.setState({ text: text.slice(request.text.length) });
    this.enqueueRequest({ ...request, wasSent: true });
  }
}
