import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { ToastSlot } from '../../components/toast/ToastSlot';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useHasCapability } from '../../hooks/useHasCapability';
import { usePhoneStore } from '../../hooks/useStores';
import { colors, sizes, spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { FrameImage } from './FrameImage';
import { FrameButton, FrameToolbar } from './FrameToolbar';
import { useScreenFrame } from './useScreenFrame';

const MAX_ZOOM_SCALE = 5;

/** The box's screen on the whole display. A pinch or a double tap zooms it. */
export function ScreenViewerScreen({ navigation }: RootScreenProps<'ScreenViewer'>) {
  const { t } = useTranslation();
  const hasCapability = useHasCapability('screen');
  const isBoxAvailable = useIsBoxAvailable();
  const result = useScreenFrame(hasCapability);
  const insets = useSafeAreaInsets();
  const pictureSize = fitContainer(16 / 9, useWindowDimensions());
  const isInForeground = usePhoneStore((state) => state.isInForeground);

  // Returning to the app must not restart the captures without a tap.
  useEffect(() => {
    if (!isInForeground) navigation.goBack();
  }, [isInForeground, navigation]);

  return (
    <View onAccessibilityEscape={() => navigation.goBack()} style={styles.screen}>
      <StatusBar style="light" hidden />
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <View style={pictureSize}>{hasCapability && <FrameImage result={result} />}</View>
      </ResumableZoom>
      <View style={[styles.safeArea, insets]}>
        <FrameToolbar result={result}>
          <FrameButton
            icon="x"
            label={t('screenCapture.closeFullScreen')}
            onPress={() => navigation.goBack()}
          />
        </FrameToolbar>
        <View style={styles.banner}>
          <BoxStatusBanner />
          {isBoxAvailable && !hasCapability && (
            <UpdateAgentNotice message={t('screenCapture.needsNewerAgent')} />
          )}
        </View>
        <ToastSlot placement="screen" style={styles.toastSlot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.field, overflow: 'hidden' },
  safeArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.sm,
    pointerEvents: 'box-none',
  },
  toastSlot: { position: 'absolute', bottom: 0, width: '100%' },
  banner: { width: '100%', maxWidth: sizes.formMaxWidth },
});
