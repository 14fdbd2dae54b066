"""Calls SDL_GameControllerRumble on the first pad for each input line "STRONG WEAK DURATION_MS".

Prints "result TIME_MS RETURN_VALUE", with the monotonic time just before the call. An empty line
only reads the time.
"""

import ctypes
import select
import sys
import time

SDL_INIT_GAMECONTROLLER = 0x2000
POLL_INTERVAL_S = 0.05

sdl = ctypes.CDLL("libSDL2-2.0.so.0")
sdl.SDL_GameControllerOpen.restype = ctypes.c_void_p

if sdl.SDL_Init(SDL_INIT_GAMECONTROLLER) != 0:
    raise SystemExit("SDL_Init failed")
while sdl.SDL_NumJoysticks() == 0:
    time.sleep(POLL_INTERVAL_S)
    sdl.SDL_GameControllerUpdate()
controller = ctypes.c_void_p(sdl.SDL_GameControllerOpen(0))
print("Opened", flush=True)

while True:
    # SDL ends a rumble in this call, once its duration has passed.
    sdl.SDL_GameControllerUpdate()
    if not select.select([sys.stdin], [], [], POLL_INTERVAL_S)[0]:
        continue
    arguments = [int(word) for word in input().split()]
    time_ms = time.monotonic() * 1000
    return_value = sdl.SDL_GameControllerRumble(controller, *arguments) if arguments else 0
    print(f"result {time_ms} {return_value}", flush=True)
