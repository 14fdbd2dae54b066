import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, sizes, spacing } from '../theme';

interface Props {
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** For a sheet whose dismissal cancels running work, which a stray tap must not do. */
  ignoresBackdropPress?: boolean;
  children: ReactNode;
}

/** An inset sheet that is open while it is rendered. Its children mount outside the screen. */
export function Sheet({ onClose, ignoresBackdropPress = false, children }: Props) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useEffect(() => modalRef.current?.present(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss() {
    // The library also reports the end of an unmounted sheet's exit animation, by which time the
    // parent can have opened another sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      detached
      accessible={false}
      topInset={insets.top + spacing.gap}
      bottomInset={Math.max(insets.bottom, spacing.gap)}
      animationConfigs={motion.spring}
      keyboardBlurBehavior="restore"
      backdropComponent={ignoresBackdropPress ? InertBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(10, (width - sizes.formMaxWidth) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={styles.content}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(backdropProps: ComponentProps<typeof BottomSheetBackdrop>) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.dismissHint')}
    />
  );
}

function InertBackdrop(backdropProps: BottomSheetBackdropProps) {
  return <SheetBackdrop {...backdropProps} accessible={false} pressBehavior="none" />;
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
