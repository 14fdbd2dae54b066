import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { advanceSequence, type TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import { TouchSurface } from './TouchSurface';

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
