import { useId, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { advanceSequence, type TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import { colors, radii, spacing } from '../../theme';
import { TouchSurface } from './TouchSurface';

const DOT_SPACING_PT = 22;

interface Props extends ViewProps {
  testID: string;
  title: string;
  /** Omitted on a small surface, which then shows only `title`, as secondary text. */
  hint?: string;
  /** `sequence` is the state before `update`. */
  onGestureUpdate: (sequence: TouchSequence, update: TouchUpdate) => void;
}

/** The dotted surface of the Swipe and Trackpad modes. */
export function GesturePanel({ title, hint, onGestureUpdate, children, ...viewProps }: Props) {
  const patternId = useId();
  const sequenceRef = useRef<TouchSequence>([]);

  function handleTouchUpdate(update: TouchUpdate) {
    onGestureUpdate(sequenceRef.current, update);
    sequenceRef.current = advanceSequence(sequenceRef.current, update);
  }

  return (
    <TouchSurface
      accessible
      role="button"
      aria-label={title}
      onTouchUpdate={handleTouchUpdate}
      style={styles.panel}
      {...viewProps}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={DOT_SPACING_PT}
              height={DOT_SPACING_PT}
              patternUnits="userSpaceOnUse"
            >
              <Circle cx={DOT_SPACING_PT / 2} cy={DOT_SPACING_PT / 2} r={1} fill={colors.fill} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <View style={styles.texts}>
        <AppText variant={hint ? 'row' : 'secondary'} isCentered>
          {title}
        </AppText>
        {hint && (
          <AppText variant="secondary" isCentered>
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.screen,
    overflow: 'hidden',
  },
  texts: { gap: spacing.xs, maxWidth: '70%' },
});
