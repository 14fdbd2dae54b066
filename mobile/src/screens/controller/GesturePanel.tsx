import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useHasConnectionNotice } from '../../hooks/useInputChannel';
import { colors, radii, spacing } from '../../theme';
import { GestureSurface, type GestureSurfaceProps } from './TouchSurface';

const DOT_SPACING_PT = 22;

interface Props extends GestureSurfaceProps {
  title: string;
  /** Omitted on a small surface, which then shows only `title`, as secondary text. */
  hint?: string;
}

/** The dotted surface of the Swipe and Trackpad modes. */
export function GesturePanel({ title, hint, children, ...surfaceProps }: Props) {
  const patternId = useId();
  // A notice covers the centre of the surface, and would cut through the texts.
  const hasNotice = useHasConnectionNotice();

  return (
    <GestureSurface
      accessible
      role="button"
      aria-label={title}
      style={styles.panel}
      {...surfaceProps}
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
      {!hasNotice && (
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
      )}
      {children}
    </GestureSurface>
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
