import * as z from 'zod';

export const MAX_INPUT_TEXT_LENGTH = 2000;
// evdev buffers 64 events per reader and discards them all on overflow. A keystroke has at most 8,
// so a compositor can stall for three frames without losing one.
export const KEYSTROKE_INTERVAL_MS = 8;
/** In `ready`, announces `type_text`, `query_text`, `shortcut` and every special key. */
export const FULL_KEYBOARD_FEATURE = 'full_keyboard';

/** The special keys that an agent without `FULL_KEYBOARD_FEATURE` accepts. */
// prettier-ignore
export const BASIC_KEYS = [
  'Enter', 'Backspace', 'Esc', 'Tab', 'Home', 'ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight',
] as const;
// prettier-ignore
export const FUNCTION_KEYS = [
  'F1', 'F2', 'F3', 'F4', 'F5', 'F6', 'F7', 'F8', 'F9', 'F10', 'F11', 'F12',
] as const;
// prettier-ignore
export const specialKeySchema = z.enum([
  ...BASIC_KEYS, 'Delete', 'End', 'PageUp', 'PageDown', ...FUNCTION_KEYS,
]);
export type SpecialKey = z.infer<typeof specialKeySchema>;

export function isSpecialKey(key: unknown): key is SpecialKey {
  return specialKeySchema.safeParse(key).success;
}

export const modifierSchema = z.enum(['Ctrl', 'Alt', 'Shift', 'Super']);
export type Modifier = z.infer<typeof modifierSchema>;

/** The modifiers `m` with the key `k`, which is a special key or one character, or without a key. */
export const shortcutSchema = z.object({
  m: z.array(modifierSchema).max(modifierSchema.options.length),
  k: z.union([specialKeySchema, z.string().length(1)]).optional(),
});
export type Shortcut = z.infer<typeof shortcutSchema>;

// Hermes has no `Intl.Segmenter`.
const GRAPHEME_PATTERN =
  /\r\n|\p{Regional_Indicator}{2}|.(?:[\p{Mark}\p{Emoji_Modifier}]|\u200d.)*/gsu;

/** Keeps a letter with its accent, and an emoji whole. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}
