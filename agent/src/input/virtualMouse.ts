import { TAP_HOLD_MS, type MouseButton } from '@armrest/shared';
import { EV_KEY, EV_REL, REL_WHEEL, REL_WHEEL_HI_RES, REL_X, REL_Y } from '../host/evdevCodes';
import type { InputDevice, InputEvent } from '../host/inputHost.types';
import { MOUSE_BUTTON_CODES, WHEEL_UNITS_PER_DETENT } from './deviceDescriptors';

export class VirtualMouse {
  private readonly pressedButtons = new Set<MouseButton>();
  private readonly remaindersByCode = new Map<number, number>();
  private pendingClick: { button: MouseButton; releaseTimer: NodeJS.Timeout } | null = null;

  constructor(private readonly device: InputDevice) {}

  movePointer(deltaX: number, deltaY: number): void {
    this.finishClick();
    this.writeMotion(this.accumulateMotion(REL_X, deltaX), this.accumulateMotion(REL_Y, deltaY));
  }

  /** Writes both wheel axes, as a real mouse does; a program reads one of them. */
  scrollWheel(detents: number): void {
    this.writeMotion(
      this.accumulateMotion(REL_WHEEL_HI_RES, detents * WHEEL_UNITS_PER_DETENT),
      this.accumulateMotion(REL_WHEEL, detents),
    );
  }

  setButton(button: MouseButton, isPressed: boolean): void {
    this.finishClick();
    if (isPressed) this.pressedButtons.add(button);
    else this.pressedButtons.delete(button);
    const code = MOUSE_BUTTON_CODES[button];
    this.device.writeEvents([{ type: EV_KEY, code, value: Number(isPressed) }]);
  }

  clickButton(button: MouseButton): void {
    this.finishClick();
    // A click's release would end the drag.
    if (this.pressedButtons.has(button)) return;
    this.setButton(button, true);
    this.pendingClick = { button, releaseTimer: setTimeout(() => this.finishClick(), TAP_HOLD_MS) };
  }

  releaseInputs(): void {
    this.finishClick();
    for (const button of this.pressedButtons) this.setButton(button, false);
  }

  /** Later input ends a click early, so it keeps its order and never turns the click into a drag. */
  private finishClick(): void {
    if (!this.pendingClick) return;
    const { button, releaseTimer } = this.pendingClick;
    this.pendingClick = null;
    clearTimeout(releaseTimer);
    this.setButton(button, false);
  }

  /** evdev takes integers, so the fraction carries over; otherwise slow motion would be lost. */
  private accumulateMotion(code: number, distance: number): InputEvent {
    const total = (this.remaindersByCode.get(code) ?? 0) + distance;
    const value = Math.trunc(total);
    this.remaindersByCode.set(code, total - value);
    return { type: EV_REL, code, value };
  }

  private writeMotion(...events: InputEvent[]): void {
    const nonZeroEvents = events.filter(({ value }) => value !== 0);
    if (nonZeroEvents.length > 0) this.device.writeEvents(nonZeroEvents);
  }
}
