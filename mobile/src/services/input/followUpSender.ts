import { HOLD_REFRESH_INTERVAL_MS, type GamepadAxis, type InputMessage } from '@armrest/shared';
import { UNMEASURED_PING } from './inputSocket';

// Half a frame, because React Native can fire a timer a frame late.
const EDGE_FOLLOW_UP_DELAY_MS = 8;
// More than a frame, so that continuous motion needs no follow-up.
const MOTION_FOLLOW_UP_DELAY_MS = 20;

/**
 * Sends input, and a ping shortly after the last of it. TCP resends a lost segment as soon as a
 * later one is acknowledged, but a lone segment only after a timeout of at least 200 ms.
 *
 * The ping repeats while a control is held, because the agent releases every control after
 * `HOLD_TIMEOUT_MS` without a message.
 */
export class FollowUpSender {
  private readonly heldButtons = new Set<string>();
  private readonly deflectedAxisMessages = new Map<GamepadAxis, InputMessage>();
  private followUpTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendMessages: (messages: InputMessage[]) => void) {}

  sendInput(messages: InputMessage[]): void {
    for (const message of messages) this.trackHeldControl(message);
    const isMotion = messages.every(({ t }) => t === 'axis' || t === 'rel' || t === 'scroll');
    this.scheduleFollowUp([], isMotion ? MOTION_FOLLOW_UP_DELAY_MS : EDGE_FOLLOW_UP_DELAY_MS);
    this.sendMessages(messages);
  }

  discardFollowUps(): void {
    clearTimeout(this.followUpTimer);
    this.heldButtons.clear();
    this.deflectedAxisMessages.clear();
  }

  private trackHeldControl(message: InputMessage): void {
    if (message.t === 'btn' || message.t === 'mouse_button') {
      if (message.d === 1) this.heldButtons.add(message.b);
      else this.heldButtons.delete(message.b);
    }
    if (message.t === 'axis') {
      if (message.v === 0) this.deflectedAxisMessages.delete(message.a);
      else this.deflectedAxisMessages.set(message.a, message);
    }
  }

  private scheduleFollowUp(messages: InputMessage[], delayMs: number): void {
    clearTimeout(this.followUpTimer);
    this.followUpTimer = setTimeout(() => {
      this.scheduleHoldRefresh();
      this.sendMessages([...messages, UNMEASURED_PING]);
    }, delayMs);
  }

  /**
   * Repeats the axes, so that a stick which is still held after an outage takes effect again. A
   * repeated button would be a second press, which could confirm a dialog.
   */
  private scheduleHoldRefresh(): void {
    if (this.heldButtons.size === 0 && this.deflectedAxisMessages.size === 0) return;
    this.scheduleFollowUp([...this.deflectedAxisMessages.values()], HOLD_REFRESH_INTERVAL_MS);
  }
}
