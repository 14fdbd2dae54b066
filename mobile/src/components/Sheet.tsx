import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, sizes, spacing } from '../theme';
import { RegisterSheetContext } from './SheetProvider';
import { SingleTapPressable } from './SingleTapPressable';
import { ToastPlacement } from './ToastPlacement';

const EXIT_ANIMATION = FadeOut.duration(160);

interface Props {
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** For a sheet with running work or typed text, which a stray tap must not discard. */
  ignoresBackdropPress?: boolean;
  children: ReactNode;
}

/**
 * An inset sheet that is open while it is rendered. Its children mount outside the screen.
 * `BottomSheetModal` is not used: when it unmounts during an animation, its content can stay open.
 */
export function Sheet({ onClose, ignoresBackdropPress = false, children }: Props) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const registerSheet = use(RegisterSheetContext);

  useEffect(() => {
    // The sheet avoids the keyboard only for its own fields, so any other keyboard would cover it.
    Keyboard.dismiss();
    return registerSheet?.();
  }, [registerSheet]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <ToastPlacement position="top" />
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          enablePanDownToClose
          detached
          // By default the content is one slider named "Bottom Sheet".
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + spacing.gap}
          bottomInset={Math.max(insets.bottom, spacing.gap)}
          animationConfigs={motion.spring}
          keyboardBlurBehavior="restore"
          backdropComponent={ignoresBackdropPress ? SheetBackdrop : DismissingBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(10, (width - sizes.formMaxWidth) / 2) }}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

function SheetBackdrop(backdropProps: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      pressBehavior="none"
    />
  );
}

/** With the library's own tap handler, a double tap would open the sheet and dismiss it again. */
function DismissingBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  return (
    <SheetBackdrop {...backdropProps}>
      <SingleTapPressable
        role="button"
        aria-label={t('common.dismiss')}
        accessibilityHint={t('common.dismissHint')}
        onPress={() => sheet.close()}
        style={StyleSheet.absoluteFill}
      />
    </SheetBackdrop>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.panel,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.gap,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.gap, padding: spacing.lg, paddingTop: spacing.sm },
});
