import type { Keystroke } from '@armrest/agent/src/host/inputHost.types';
import { SPECIAL_KEY_CODES } from '@armrest/agent/src/input/deviceDescriptors';
import { specialKeySchema, type SpecialKey } from '@armrest/shared';
import { createLayoutTranslator } from './simulatedLayouts';

/** A focused text field. It decodes with the box's layout, whichever keymap the agent loaded. */
export class SimulatedTextField {
  layoutName = 'us';
  text = '';
  readonly specialKeys: SpecialKey[] = [];

  private pendingKeystrokes: Keystroke[] = [];

  applyKeystroke(keystroke: Keystroke): void {
    const key = specialKeySchema.options.find((name) =>
      keystroke.includes(SPECIAL_KEY_CODES[name]),
    );
    if (key) {
      this.applySpecialKey(key);
      return;
    }
    this.pendingKeystrokes.push(keystroke);
    const character = createLayoutTranslator(this.layoutName)(this.pendingKeystrokes);
    if (character === null) return;
    this.text += character;
    this.pendingKeystrokes = [];
  }

  private applySpecialKey(key: SpecialKey): void {
    this.specialKeys.push(key);
    if (key === 'Enter') this.text += '\n';
    if (key === 'Tab') this.text += '\t';
    if (key === 'Backspace') this.text = this.text.slice(0, -1);
  }
}
