import { UINPUT_PATH } from '../evdevCodes';
import type { InputHost, KeyboardLayout, Keymap } from '../inputHost.types';
import { openLibc, openXkbCommon, type Libc, type XkbCommon } from './nativeLibraries';
import { createUinputDevice, type UinputBindings } from './uinputDevice';
import { compileKeymap } from './xkbKeymap';

/** Runs only under Bun. Each library is bound on first use, so the agent starts without them. */
export function createFfiInputHost(): InputHost {
  let libc: Libc | undefined;
  let xkbCommon: XkbCommon | undefined;

  const bindings: UinputBindings = {
    callIoctl(fileDescriptor, request, argument) {
      libc ??= openLibc();
      const nativeArgument = typeof argument === 'number' ? BigInt(argument) : argument;
      return libc.symbols.ioctl(fileDescriptor, request, nativeArgument);
    },
    // Bun's stream waits in epoll. Node's file streams fail with EAGAIN on a non-blocking device.
    openEventReader: (fileDescriptor) => Bun.file(fileDescriptor).stream().getReader(),
  };

  function loadKeymap(layout: KeyboardLayout): Keymap {
    xkbCommon ??= openXkbCommon();
    return compileKeymap(xkbCommon.symbols, layout);
  }

  return {
    getMonotonicTimeMs: () => performance.now(),
    createInputDevice: (descriptor) => createUinputDevice(UINPUT_PATH, descriptor, bindings),
    loadKeymap,
  };
}
