import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { isTabletDevice } from '../navigation/screenOptions';
import { colors, motion, radii, sizes, spacing } from '../theme';
import { RegisterSheetContext } from './SheetProvider';
import { SingleTapPressable } from './SingleTapPressable';
import { ToastSlot } from './toast/ToastSlot';
import { getCompactToastHeight } from './toast/ToastView';

const EXIT_ANIMATION = FadeOut.duration(160);
const MAX_SHORT_WINDOW_HEIGHT_PT = 700;

interface Props {
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** For a sheet with running work or typed text, which a stray tap must not discard. */
  ignoresBackdropPress?: boolean;
  /** Buttons that stay in view while tall content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * An inset sheet that is open while it is rendered. Its children mount outside the screen.
 * `BottomSheetModal` is not used: when it unmounts during an animation, its content can stay open.
 */
export function Sheet({ onClose, ignoresBackdropPress = false, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const marginHorizontal = Math.max(10, (width - sizes.formMaxWidth) / 2);
  // The tallest sheet leaves room for a toast above it, so a toast never moves or covers a sheet.
  const toastLineCount = height > MAX_SHORT_WINDOW_HEIGHT_PT ? 3 : 2;
  const toastTop = Math.max(insets.top, spacing.xs);
  const toastBottom = toastTop + getCompactToastHeight(toastLineCount, fontScale);
  const registerSheet = use(RegisterSheetContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? footerHeight : spacing.lg;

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
      <SheetLayer>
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
            topInset={toastBottom + spacing.xs}
            bottomInset={Math.max(insets.bottom, spacing.gap)}
            animationConfigs={motion.spring}
            keyboardBlurBehavior="restore"
            backdropComponent={ignoresBackdropPress ? SheetBackdrop : DismissingBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginHorizontal }}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
            {footer && (
              <View
                style={styles.footer}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              >
                {footer}
              </View>
            )}
          </BottomSheet>
        </Animated.View>
        <ToastSlot
          placement="sheet"
          lineCount={toastLineCount}
          style={[styles.toastSlot, { top: toastTop, marginHorizontal }]}
        />
      </SheetLayer>
    </Portal>
  );
}

/** iOS presents a tablet's form sheet above the app's root view, which holds the portal's host. */
function SheetLayer({ children }: { children: ReactNode }) {
  const needsOverlay = Platform.OS === 'ios' && isTabletDevice();
  return needsOverlay ? <FullWindowOverlay>{children}</FullWindowOverlay> : children;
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
  toastSlot: { position: 'absolute', left: 0, right: 0 },
  // The footer covers the bottom of the background, so it repeats that border.
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    padding: spacing.lg - 1,
    paddingTop: spacing.gap,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.panel,
  },
  content: { gap: spacing.gap, padding: spacing.lg, paddingTop: spacing.sm },
});
