import { useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { advanceSequence, type TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';

type TouchListener = (phase: TouchUpdate['phase'], touches: TouchData[], timeMs: number) => void;

/**
 * The gesture never activates, because that would cancel a press on any other button. The time is
 * read on the UI thread, so a busy JavaScript thread does not turn a tap into a hold.
 */
function useTouchGesture(testId: string, listener: TouchListener) {
  return Gesture.Manual()
    .withTestId(testId)
    .onTouchesDown(({ changedTouches }) => {
      scheduleOnRN(listener, 'down', changedTouches, performance.now());
    })
    .onTouchesMove(({ changedTouches }) => {
      scheduleOnRN(listener, 'move', changedTouches, performance.now());
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      scheduleOnRN(listener, 'up', changedTouches, performance.now());
      // A manual gesture does not finish by itself, and finishing cancels every remaining finger.
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(({ changedTouches }) => {
      scheduleOnRN(listener, 'cancel', changedTouches, performance.now());
    });
}

interface Props extends ViewProps {
  testID: string;
  onTouchUpdate: (update: TouchUpdate) => void;
}

/** Reports each finger that lands on it separately, until that finger lifts or is cancelled. */
export function TouchSurface({ onTouchUpdate, ...viewProps }: Props) {
  // An event can still be queued at unmount, and a press from it would never be released.
  const listenerRef = useRef<Props['onTouchUpdate']>(null);
  useEffect(() => {
    listenerRef.current = onTouchUpdate;
    return () => {
      listenerRef.current = null;
    };
  }, [onTouchUpdate]);

  const gesture = useTouchGesture(viewProps.testID, (phase, touches, timeMs) => {
    for (const { id, x, y } of touches) {
      listenerRef.current?.({ phase, id, position: { x, y }, timeMs });
    }
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

export interface GestureSurfaceProps extends ViewProps {
  testID: string;
  /** `sequence` is the state before `update`. */
  onGestureUpdate: (sequence: TouchSequence, update: TouchUpdate) => void;
}

/** Reports each touch update together with the other fingers of its gesture. */
export function GestureSurface({ onGestureUpdate, ...viewProps }: GestureSurfaceProps) {
  const sequenceRef = useRef<TouchSequence>([]);

  function handleTouchUpdate(update: TouchUpdate) {
    onGestureUpdate(sequenceRef.current, update);
    sequenceRef.current = advanceSequence(sequenceRef.current, update);
  }

  return <TouchSurface onTouchUpdate={handleTouchUpdate} {...viewProps} />;
}
