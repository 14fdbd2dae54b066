import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { FrameImage } from './FrameImage';
import { FrameButton, FrameToolbar } from './FrameToolbar';
import { useIsInViewport } from './useIsInViewport';
import { useScreenFrame } from './useScreenFrame';
import type { ScreenToggle } from './useScreenToggle';

interface Props {
  toggle: ScreenToggle;
  /** A touch surface that covers the picture, below its buttons. */
  children?: ReactNode;
}

/** The box's screen inside another view. Captures run while it is mounted and in the viewport. */
export function ScreenPreview({ toggle, children }: Props) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const result = useScreenFrame(useIsInViewport(viewRef));
  return (
    <View ref={viewRef} collapsable={false} style={styles.preview}>
      <FrameImage result={result} />
      {children}
      <FrameToolbar result={result}>
        <FrameButton
          icon="maximize"
          label={t('screenCapture.openFullScreen')}
          onPress={toggle.openFullScreen}
        />
        <FrameButton icon="x" label={t('screenCapture.hide')} onPress={toggle.hideScreen} />
      </FrameToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 16 / 9,
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
});
