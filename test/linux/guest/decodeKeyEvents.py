"""Usage: decodeKeyEvents.py LAYOUT DEVICE_PATH

Decodes the key events of an evdev device with libxkbcommon, as a compositor and its client do.
Prints one JSON string per key press: the typed text, or a name such as <Control+a> or <Delete>.
"""
import json
import struct
import sys
from ctypes import CDLL, c_char_p, c_void_p, create_string_buffer

EVENT = struct.Struct("16xHHi")
EV_KEY = 1
XKB_KEYCODE_OFFSET = 8
XKB_STATE_MODS_EFFECTIVE = 8
XKB_COMPOSE_COMPOSING = 1
XKB_COMPOSE_COMPOSED = 2
MODIFIER_NAMES = {"Control": "Control", "Mod1": "Alt", "Shift": "Shift", "Mod4": "Super"}
MODIFIER_KEYSYM_NAMES = {"Control_L", "Alt_L", "Shift_L", "Super_L", "ISO_Level3_Shift"}

xkb = CDLL("libxkbcommon.so.0")


def create_handle(function, *arguments):
    function.restype = c_void_p
    return c_void_p(function(*arguments))


def read_string(function, *arguments):
    buffer = create_string_buffer(64)
    function(*arguments, buffer, len(buffer))
    return buffer.value.decode()


def decode_press(state, compose_state, keycode):
    keysym = xkb.xkb_state_key_get_one_sym(state, keycode)
    keysym_name = read_string(xkb.xkb_keysym_get_name, keysym)
    if keysym_name in MODIFIER_KEYSYM_NAMES:
        return ""

    xkb.xkb_compose_state_feed(compose_state, keysym)
    compose_status = xkb.xkb_compose_state_get_status(compose_state)
    if compose_status in (XKB_COMPOSE_COMPOSING, XKB_COMPOSE_COMPOSED):
        return read_string(xkb.xkb_compose_state_get_utf8, compose_state)

    modifiers = [
        name
        for xkb_name, name in MODIFIER_NAMES.items()
        if xkb.xkb_state_mod_name_is_active(state, xkb_name.encode(), XKB_STATE_MODS_EFFECTIVE) > 0
    ]
    text = read_string(xkb.xkb_state_key_get_utf8, state, keycode)
    if text and text.isprintable() and set(modifiers) <= {"Shift"}:
        return text
    return f"<{'+'.join([*modifiers, keysym_name])}>"


def print_key_presses(layout, device_path):
    context = create_handle(xkb.xkb_context_new, 0)
    rule_names = (c_char_p * 5)(b"evdev", b"pc105", layout.encode(), b"", b"")
    keymap = create_handle(xkb.xkb_keymap_new_from_names, context, rule_names, 0)
    state = create_handle(xkb.xkb_state_new, keymap)
    compose_table = create_handle(xkb.xkb_compose_table_new_from_locale, context, b"en_US.UTF-8", 0)
    compose_state = create_handle(xkb.xkb_compose_state_new, compose_table, 0)

    with open(device_path, "rb", buffering=0) as device:
        print("Decoding", flush=True)
        while True:
            event_type, code, value = EVENT.unpack(device.read(EVENT.size))
            if event_type != EV_KEY:
                continue
            keycode = code + XKB_KEYCODE_OFFSET
            if value == 1:
                print(json.dumps(decode_press(state, compose_state, keycode)), flush=True)
            xkb.xkb_state_update_key(state, keycode, value)


print_key_presses(*sys.argv[1:])
