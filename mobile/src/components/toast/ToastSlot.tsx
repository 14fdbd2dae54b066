import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useId, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { useToastStore } from '../../hooks/useStores';
import { spacing } from '../../theme';
import { CompactToast, FullToast, getCompactToastHeight } from './ToastView';

const HEADER_LINE_COUNT = 3;
// In ascending order of priority.
const PLACEMENTS = ['screen', 'footer', 'header', 'keyboard', 'formSheet', 'sheet'] as const;

interface Props {
  placement: (typeof PLACEMENTS)[number];
  /** Makes the toast compact, for a slot whose height is limited. */
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
  /** Invisible, at the same size, while this slot renders a toast. */
  children?: ReactNode;
}

/**
 * A position in the layout at which a toast covers no control. Of the slots on the focused screen,
 * the one with the highest priority renders the toast, and the others render nothing.
 */
export function ToastSlot(props: Props) {
  // The recovery screen has neither a runtime nor a navigator.
  return use(AppRuntimeContext) && <RegisteredSlot {...props} />;
}

function RegisteredSlot({ placement, lineCount, style, children }: Props) {
  const id = useId();
  const priority = PLACEMENTS.indexOf(placement);
  const registerSlot = useToastStore((state) => state.registerSlot);
  const toast = useToastStore((state) => (state.slots.at(-1)?.id === id ? state.toast : null));
  useFocusEffect(useCallback(() => registerSlot({ id, priority }), [id, priority, registerSlot]));

  return (
    <>
      {children && (
        <View collapsable={false} style={toast && styles.invisible}>
          {children}
        </View>
      )}
      {toast && (
        <Animated.View
          key={toast.message}
          role="status"
          entering={FadeIn}
          style={[styles.slot, style]}
        >
          {lineCount === undefined ? (
            <FullToast toast={toast} />
          ) : (
            <CompactToast toast={toast} lineCount={lineCount} />
          )}
        </Animated.View>
      )}
    </>
  );
}

/** True while a toast is below the screen's content, which then ends above the tab bar. */
export function useHasScreenToast(): boolean {
  const priority = PLACEMENTS.indexOf('screen');
  return useToastStore(({ toast, slots }) => toast !== null && slots.at(-1)?.priority === priority);
}

interface TitleProps {
  /** For a screen whose keys fill it and must not move: a toast replaces the title. */
  hasToastSlot?: boolean;
  children: ReactNode;
}

/** The part of a header row that its buttons leave. */
export function HeaderTitleArea({ hasToastSlot = false, children }: TitleProps) {
  const { fontScale } = useWindowDimensions();
  // The tallest toast extends into the header's padding, and must not reach the control below it.
  const minHeight = getCompactToastHeight(HEADER_LINE_COUNT, fontScale) - 2 * spacing.sm;
  return (
    <View style={[styles.titleArea, hasToastSlot && { minHeight }]}>
      {hasToastSlot ? (
        <ToastSlot placement="header" lineCount={HEADER_LINE_COUNT} style={styles.titleSlot}>
          {children}
        </ToastSlot>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  invisible: { opacity: 0 },
  titleArea: { flex: 1, justifyContent: 'center' },
  titleSlot: { position: 'absolute', width: '100%', justifyContent: 'flex-start' },
});
