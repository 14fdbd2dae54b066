import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EqualColumns } from '../../components/EqualColumns';
import { useHaptics } from '../../hooks/useHaptics';
import type { TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import { getTrackpadAction } from '../../services/input/gestures/trackpadRules';
import type { InputChannel } from '../../services/input/inputChannel';
import { colors, radii, sizes, spacing } from '../../theme';
import { ScreenPreview } from '../screenCapture/ScreenPreview';
import { ShowScreenButton } from '../screenCapture/ShowScreenButton';
import type { ScreenToggle } from '../screenCapture/useScreenToggle';
import { buildAccessibilityActions } from './accessibilityActions';
import { GesturePanel } from './GesturePanel';
import { MouseButtonKey } from './MouseButtonKey';
import { GestureSurface } from './TouchSurface';

/** Below this height the picture, which is a trackpad too, replaces the panel. */
const MIN_SHARED_HEIGHT_PT = 200;

interface Props {
  channel: InputChannel;
  /** Omits the hint and the mouse buttons. */
  isCompact: boolean;
  screenToggle: ScreenToggle;
}

export function TrackpadSurface({ channel, isCompact, screenToggle }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [heightPt, setHeightPt] = useState(MIN_SHARED_HEIGHT_PT);
  const { isShown, showScreen } = screenToggle;

  function handleGestureUpdate(sequence: TouchSequence, update: TouchUpdate) {
    const action = getTrackpadAction(sequence, update);
    if (action?.kind === 'move') channel.movePointer(action.deltaX, action.deltaY);
    if (action?.kind === 'scroll') channel.scrollWheel(action.detents);
    if (action?.kind === 'click') {
      channel.clickMouseButton(action.button);
      playHaptic();
    }
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setHeightPt(nativeEvent.layout.height)}
        style={styles.surfaces}
      >
        {isShown && (
          <ScreenPreview toggle={screenToggle}>
            <GestureSurface
              testID="screenTrackpad"
              onGestureUpdate={handleGestureUpdate}
              style={StyleSheet.absoluteFill}
            />
          </ScreenPreview>
        )}
        {(!isShown || heightPt >= MIN_SHARED_HEIGHT_PT) && (
          <View style={styles.panel}>
            <GesturePanel
              testID="trackpad"
              title={t(isShown ? 'screenCapture.trackpadTitle' : 'controller.trackpad.title')}
              hint={isCompact || isShown ? undefined : t('controller.trackpad.hint')}
              onGestureUpdate={handleGestureUpdate}
              {...buildAccessibilityActions(() => channel.clickMouseButton('left'))}
            />
          </View>
        )}
        {!isShown && (
          <ShowScreenButton
            hasLabel={!isCompact}
            onPress={showScreen}
            style={styles.showScreenButton}
          />
        )}
      </View>
      {!isCompact && (
        <EqualColumns>
          <MouseButtonKey button="left" channel={channel} />
          <MouseButtonKey button="right" channel={channel} />
        </EqualColumns>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surfaces: { flex: 1, gap: spacing.gap },
  panel: { flex: 1, minHeight: sizes.touchTarget },
  showScreenButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.key,
  },
});
