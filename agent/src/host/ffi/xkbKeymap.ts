import { ptr, type Pointer } from 'bun:ffi';
import type { KeyboardLayout, Keymap, Keystroke } from '../inputHost.types';
import { buildKeymap } from './buildKeymap';
import type { XkbCommon } from './nativeLibraries';
import { packRuleNames } from './xkbRuleNames';

const NO_FLAGS = 0;
const NO_SYMBOL = 0;
const XKB_KEYMAP_FORMAT_TEXT_V1 = 1;
const XKB_KEY_DOWN = 1;
const XKB_COMPOSE_NOTHING = 0;
const XKB_COMPOSE_COMPOSING = 1;
// An XKB keycode is the evdev code plus 8.
const XKB_KEYCODE_OFFSET = 8;

type Xkb = XkbCommon['symbols'];
type Handle = Pointer | bigint;

export function compileKeymap(xkb: Xkb, layout: KeyboardLayout): Keymap {
  const context = xkb.xkb_context_new(NO_FLAGS);
  if (!context) throw new Error('xkb_context_new failed: the XKB data directory is missing');
  const keymap =
    'keymapText' in layout
      ? xkb.xkb_keymap_new_from_string(
          context,
          layout.keymapText,
          XKB_KEYMAP_FORMAT_TEXT_V1,
          NO_FLAGS,
        )
      : xkb.xkb_keymap_new_from_names(context, packRuleNames(layout, ptr), NO_FLAGS);
  // Null when the locale has no Compose file; dead keys then type nothing.
  const locale = process.env.LANG ?? 'C';
  const composeTable = xkb.xkb_compose_table_new_from_locale(context, locale, NO_FLAGS);
  try {
    if (!keymap) {
      throw new Error(`XKB keymap does not compile: ${describeLayout(layout)}`);
    }
    return buildKeymap((keystrokes) => {
      const keysyms = keystrokes.map((keystroke) => resolveKeysym(xkb, keymap, keystroke));
      const keysym = composeKeysyms(xkb, composeTable, keysyms);
      if (keysym === null) return null;
      const codePoint = xkb.xkb_keysym_to_utf32(keysym);
      return codePoint === 0 ? '' : String.fromCodePoint(codePoint);
    });
  } finally {
    xkb.xkb_compose_table_unref(composeTable);
    xkb.xkb_keymap_unref(keymap);
    xkb.xkb_context_unref(context);
  }
}

function describeLayout(layout: KeyboardLayout): string {
  if ('keymapText' in layout) return `textLength=${layout.keymapText.length}`;
  return `layout=${layout.layout} variant=${layout.variant}`;
}

/** Presses the keys in a new keyboard state, as a compositor does. Returns the last key's keysym. */
function resolveKeysym(xkb: Xkb, keymap: Handle, keystroke: Keystroke): number {
  const state = xkb.xkb_state_new(keymap);
  let keysym = NO_SYMBOL;
  for (const keyCode of keystroke) {
    keysym = xkb.xkb_state_key_get_one_sym(state, keyCode + XKB_KEYCODE_OFFSET);
    xkb.xkb_state_update_key(state, keyCode + XKB_KEYCODE_OFFSET, XKB_KEY_DOWN);
  }
  xkb.xkb_state_unref(state);
  return keysym;
}

/** Returns null when `keysyms` are an incomplete compose sequence. */
function composeKeysyms(xkb: Xkb, composeTable: Handle | null, keysyms: number[]): number | null {
  const lastKeysym = keysyms.at(-1) ?? NO_SYMBOL;
  if (!composeTable) return lastKeysym;
  const state = xkb.xkb_compose_state_new(composeTable, NO_FLAGS);
  for (const keysym of keysyms) xkb.xkb_compose_state_feed(state, keysym);
  const status = xkb.xkb_compose_state_get_status(state);
  const composedKeysym = xkb.xkb_compose_state_get_one_sym(state);
  xkb.xkb_compose_state_unref(state);
  if (status === XKB_COMPOSE_COMPOSING) return null;
  return status === XKB_COMPOSE_NOTHING ? lastKeysym : composedKeysym;
}
