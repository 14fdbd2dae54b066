import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { applyOpacity, colors, radii, sizes } from '../../theme';
import { FrameAge } from './FrameAge';
import type { CaptureResult } from './useScreenFrame';

interface Props {
  result: CaptureResult | undefined;
  /** `FrameButton` elements. */
  children: ReactNode;
}

/** Overlays the top edge of a picture with its age and its buttons. */
export function FrameToolbar({ result, children }: Props) {
  return (
    <View style={styles.toolbar}>
      {result?.kind === 'frame' && <FrameAge capturedAtMs={result.capturedAtMs} />}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FrameButton({ icon, label, onPress }: ButtonProps) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.button}>
        <Icon name={icon} size={16} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 2,
    left: 2,
    right: 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6,
    // On Android, Gesture Handler passes a touch through a view that has no background, and the
    // trackpad below would then click on the box.
    backgroundColor: applyOpacity(colors.field, 0.01),
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlay,
  },
});
