import type { InputDevice } from '../host/inputHost.types';

interface MockDevice extends InputDevice {
  /** The written events as `[type, code, value]`, oldest first. */
  events: number[][];
}

export function createMockDevice(): MockDevice {
  const events: number[][] = [];
  return {
    events,
    createdAtMs: performance.now(),
    writeEvents: (report) => {
      events.push(...report.map(({ type, code, value }) => [type, code, value]));
    },
    destroyDevice: jest.fn(),
  };
}
