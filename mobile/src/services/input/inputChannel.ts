import type {
  GamepadButton,
  InputMessage,
  MouseButton,
  PadMode,
  Rumble,
  Shortcut,
  SpecialKey,
} from '@armrest/shared';
import { ButtonSequencer, createTapSteps, QUICK_ACCESS_STEPS } from './buttonSequencer';
import { createChannelStatusStore } from './channelStatus';
import { FollowUpSender } from './followUpSender';
import { InputCoalescer, type AxisPositions } from './inputCoalescer';
import { InputConnection, type InputClient } from './inputConnection';
import {
  encodeShortcut,
  TextSender,
  type TextOutcome,
  type TextRequest,
} from './keyboard/textSender';

/** The phone's pad, mouse and keyboard on one box. Input is dropped unless it is connected. */
export class InputChannel {
  /** Observe it with zustand's `useStore`. Sending input never changes it. */
  readonly statusStore = createChannelStatusStore();

  private readonly connection: InputConnection;
  private readonly followUpSender: FollowUpSender;
  private readonly coalescer: InputCoalescer;
  private readonly sequencer: ButtonSequencer;
  private readonly textSender: TextSender;
  private readonly rumbleListeners = new Set<(rumble: Rumble) => void>();

  constructor(client: InputClient) {
    this.textSender = new TextSender(this.statusStore, (message) => this.sendMessage(message));
    this.connection = new InputConnection(client, this.statusStore, {
      onTextResult: (id, result) => this.textSender.resolveText(id, result),
      onRumble: (rumble) => this.rumbleListeners.forEach((listener) => listener(rumble)),
    });
    this.followUpSender = new FollowUpSender((messages) => this.connection.sendMessages(messages));
    this.coalescer = new InputCoalescer((messages) => this.followUpSender.sendInput(messages));
    this.sequencer = new ButtonSequencer((button, isPressed) => this.setButton(button, isPressed));
    this.statusStore.subscribe(() => {
      if (!this.isConnected()) this.discardPendingInput();
    });
  }

  /** Reconnects after every failure, until `closeChannel` is called or the token is revoked. */
  openChannel(): void {
    this.connection.openConnection();
  }

  /** The agent releases every input when the channel closes. */
  closeChannel(): void {
    this.connection.closeConnection();
  }

  /** Reconnects at once after a failure. Does nothing in any other state. */
  skipReconnectDelay(): void {
    this.connection.skipReconnectDelay();
  }

  /**
   * Closes the box's sockets, resolves its address again and has the agent recreate the devices. A
   * closed channel stays closed, and requests the new devices when it opens.
   */
  performDeepReset(): void {
    this.connection.performDeepReset();
  }

  /** The default is `on_demand`, so that an open channel alone takes no player slot in a game. */
  setPadMode(mode: PadMode): void {
    this.connection.setPadMode(mode);
  }

  /** Returns the function that removes `listener`. */
  subscribeToRumble(listener: (rumble: Rumble) => void): () => void {
    this.rumbleListeners.add(listener);
    return () => this.rumbleListeners.delete(listener);
  }

  /** Returns the pad and the mouse to their neutral state. */
  releaseInputs(): void {
    this.discardPendingInput();
    this.sendMessage({ t: 'release_inputs' });
  }

  setButton(button: GamepadButton, isPressed: boolean): void {
    this.sendMessage({ t: 'btn', b: button, d: isPressed ? 1 : 0 });
  }

  /** Presses `button`, and releases it after long enough for a game to see it. */
  tapButton(button: GamepadButton): void {
    if (this.isConnected()) this.sequencer.enqueueSteps(createTapSteps(button));
  }

  /** Presses the chord that opens Steam's Quick Access menu. */
  openQuickAccess(): void {
    if (this.isConnected()) this.sequencer.enqueueSteps(QUICK_ACCESS_STEPS);
  }

  /** Pass both axes of a stick in one call, so that they are sent together. */
  setAxes(positions: AxisPositions): void {
    if (this.isConnected()) this.coalescer.setAxes(positions);
  }

  movePointer(deltaX: number, deltaY: number): void {
    if (this.isConnected()) this.coalescer.addPointerMotion(deltaX, deltaY);
  }

  /** `detents` can be fractional. Positive scrolls up. */
  scrollWheel(detents: number): void {
    if (this.isConnected()) this.coalescer.addScroll(detents);
  }

  clickMouseButton(button: MouseButton): void {
    this.sendMessage({ t: 'click', b: button });
  }

  setMouseButton(button: MouseButton, isPressed: boolean): void {
    this.sendMessage({ t: 'mouse_button', b: button, d: isPressed ? 1 : 0 });
  }

  /** Resolves when the agent has typed the text, has refused it, or can no longer respond. */
  typeText(request: TextRequest): Promise<TextOutcome> {
    return this.textSender.typeText(request);
  }

  /** Reads the outcome of the latest text after a reconnect. The channel must be connected. */
  queryText(id: string): Promise<TextOutcome> {
    return this.textSender.queryText(id);
  }

  pressKey(key: SpecialKey): void {
    this.pressShortcut({ k: key, m: [] });
  }

  /** A failure arrives as `inputError`. */
  pressShortcut(shortcut: Shortcut): void {
    this.sendMessage(encodeShortcut(shortcut));
  }

  private isConnected(): boolean {
    return this.statusStore.getState().state === 'connected';
  }

  private sendMessage(message: InputMessage): void {
    if (this.isConnected()) this.coalescer.sendImmediately(message);
  }

  private discardPendingInput(): void {
    this.sequencer.discardSteps();
    this.coalescer.discardFrame();
    this.followUpSender.discardFollowUps();
  }
}
