import type { Keystroke } from '@armrest/agent/src/host/inputHost.types';
import { MODIFIER_KEY_CODES, SPECIAL_KEY_CODES } from '@armrest/agent/src/input/deviceDescriptors';
import { modifierSchema, specialKeySchema, type SpecialKey } from '@armrest/shared';
import { createLayoutTranslator } from './simulatedLayouts';

/** A focused text field. It decodes with the box's layout, whichever keymap the agent loaded. */
export class SimulatedTextField {
  layoutName = 'us';
  isCapsLockOn = false;
  text = '';
  readonly specialKeys: SpecialKey[] = [];
  /** Keystrokes with Ctrl, Alt or Super, such as `Ctrl+a`. */
  readonly shortcuts: string[] = [];

  private pendingKeystrokes: Keystroke[] = [];

  applyKeystroke(keystroke: Keystroke): void {
    const key = specialKeySchema.options.find((name) =>
      keystroke.includes(SPECIAL_KEY_CODES[name]),
    );
    const modifiers = modifierSchema.options.filter((name) =>
      keystroke.includes(MODIFIER_KEY_CODES[name]),
    );
    if (modifiers.some((modifier) => modifier !== 'Shift')) {
      const keyName = key ?? createLayoutTranslator(this.layoutName)([keystroke.slice(-1)]);
      this.shortcuts.push([...modifiers, keyName].join('+'));
    } else if (key) {
      this.applySpecialKey(key);
    } else {
      this.applyCharacterKey(keystroke);
    }
  }

  private applyCharacterKey(keystroke: Keystroke): void {
    this.pendingKeystrokes.push(keystroke);
    const character = createLayoutTranslator(this.layoutName)(this.pendingKeystrokes);
    if (character === null) return;
    this.text += this.isCapsLockOn ? invertCase(character) : character;
    this.pendingKeystrokes = [];
  }

  private applySpecialKey(key: SpecialKey): void {
    this.specialKeys.push(key);
    if (key === 'Enter') this.text += '\n';
    if (key === 'Tab') this.text += '\t';
    if (key === 'Backspace') this.text = this.text.slice(0, -1);
  }
}

function invertCase(character: string): string {
  const upperCase = character.toUpperCase();
  return character === upperCase ? character.toLowerCase() : upperCase;
}
