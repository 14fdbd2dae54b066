import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { ScreenGlow } from './ScreenGlow';

interface Props {
  /** The opaque panel colour without glows, for the controller. */
  isFlat?: boolean;
  /** Limits the content to one form-sized column on a tablet. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top and side safe areas, width limit and keyboard. */
export function ScreenFrame({ isFlat = false, isNarrow = false, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isFlat && styles.flatScreen]}>
      {!isFlat && <ScreenGlow />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.content,
          { maxWidth: isNarrow ? sizes.formMaxWidth : sizes.contentMaxWidth },
          { paddingTop: Math.max(top, spacing.gap), paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  flatScreen: { backgroundColor: colors.panel },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
});
