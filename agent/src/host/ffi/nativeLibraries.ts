/// <reference types="bun" />
import { dlopen } from 'bun:ffi';

export function openLibc() {
  return dlopen('libc.so.6', { ioctl: { args: ['i32', 'u64', 'ptr'], returns: 'i32' } });
}

export function openXkbCommon() {
  return dlopen('libxkbcommon.so.0', {
    xkb_context_new: { args: ['i32'], returns: 'ptr' },
    xkb_context_unref: { args: ['ptr'] },
    xkb_keymap_new_from_names: { args: ['ptr', 'ptr', 'i32'], returns: 'ptr' },
    xkb_keymap_new_from_string: { args: ['ptr', 'cstring', 'i32', 'i32'], returns: 'ptr' },
    xkb_keymap_unref: { args: ['ptr'] },
    xkb_state_new: { args: ['ptr'], returns: 'ptr' },
    xkb_state_update_key: { args: ['ptr', 'u32', 'i32'], returns: 'i32' },
    xkb_state_key_get_one_sym: { args: ['ptr', 'u32'], returns: 'u32' },
    xkb_state_unref: { args: ['ptr'] },
    xkb_keysym_to_utf32: { args: ['u32'], returns: 'u32' },
    xkb_compose_table_new_from_locale: { args: ['ptr', 'cstring', 'i32'], returns: 'ptr' },
    xkb_compose_table_unref: { args: ['ptr'] },
    xkb_compose_state_new: { args: ['ptr', 'i32'], returns: 'ptr' },
    xkb_compose_state_feed: { args: ['ptr', 'u32'], returns: 'i32' },
    xkb_compose_state_get_status: { args: ['ptr'], returns: 'i32' },
    xkb_compose_state_get_one_sym: { args: ['ptr'], returns: 'u32' },
    xkb_compose_state_unref: { args: ['ptr'] },
  });
}

export type Libc = ReturnType<typeof openLibc>;
export type XkbCommon = ReturnType<typeof openXkbCommon>;
