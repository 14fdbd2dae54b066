import type { Point, TouchUpdate } from '@armrest/mobile/src/services/input/gestures/touchTracking';
import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewProps } from 'react-native';
import { State, type GestureTouchEvent } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type SurfaceId =
  'gamepad' | 'swipe' | 'trackpad' | 'screenTrackpad' | 'leftMouseButton' | 'rightMouseButton';

const CALLBACK_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
} as const;

const activeIdsByHandlerTag = new Map<number, Set<number>>();

/** Resolves when the channel takes input. */
export async function waitForController(): Promise<void> {
  await screen.findByText(/^(Player |P)\d/);
}

/** Puts a finger on a surface. As on a phone, it gets the lowest free id. */
export function touchSurface(surfaceId: SurfaceId, origin: Point = { x: 100, y: 100 }) {
  // The library's `fireGestureHandler` has no touch events.
  const { handlerTag, handlers } = getByGestureTestId(surfaceId);
  const stateManager = {
    handlerTag,
    begin: jest.fn(),
    activate: jest.fn(),
    fail: jest.fn(),
    end: jest.fn(),
  };
  const activeIds = activeIdsByHandlerTag.get(handlerTag) ?? new Set();
  activeIdsByHandlerTag.set(handlerTag, activeIds);
  let id = 0;
  while (activeIds.has(id)) id += 1;
  let { x, y } = origin;

  function emitTouch(phase: TouchUpdate['phase']) {
    if (phase === 'down') activeIds.add(id);
    else if (phase !== 'move') activeIds.delete(id);
    const event = {
      handlerTag,
      state: State.BEGAN,
      numberOfTouches: activeIds.size,
      changedTouches: [{ id, x, y, absoluteX: x, absoluteY: y }],
    };
    handlers[CALLBACK_NAMES[phase]]?.(event as GestureTouchEvent, stateManager);
  }

  emitTouch('down');
  return {
    moveBy(deltaX: number, deltaY: number) {
      x += deltaX;
      y += deltaY;
      emitTouch('move');
    },
    liftFinger: () => emitTouch('up'),
    cancelTouch: () => emitTouch('cancel'),
  };
}

/** Puts a finger on the centre of the gamepad control with the accessibility label `label`. */
export function touchControl(label: string) {
  const { style } = screen.getByLabelText(label).props as ViewProps;
  const { left, top, width, height } = StyleSheet.flatten(style);
  return touchSurface('gamepad', {
    x: Number(left) + Number(width) / 2,
    y: Number(top) + Number(height) / 2,
  });
}
