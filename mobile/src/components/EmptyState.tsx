import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow, useIsTablet } from '../hooks/useWindowSize';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { panelStyles } from './layout/Panel';
import type { LabeledAction } from './TextButton';

interface Props {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  isAlert?: boolean;
  action?: LabeledAction;
  /** Shown at full width between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, isAlert, action, children }: Props) {
  const isInsideTabs = use(TabBarLayoutContext) !== undefined;
  // On a tablet, the state has the size and the outline of the content that it replaces.
  const isPanel = useIsTablet() && isInsideTabs;
  const isNarrowWindow = useIsNarrowWindow();
  // In a narrow window the text has more lines, and the icon would push `action` out of view.
  const hasIcon = !isNarrowWindow || action === undefined;
  return (
    <View
      style={[
        styles.container,
        isNarrowWindow && styles.narrowContainer,
        isPanel && panelStyles.surface,
      ]}
    >
      {hasIcon && <IconTile icon={icon} color={color} shape="large" />}
      <View accessible={isAlert} role={isAlert ? 'alert' : undefined} style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.texts}>{children}</View> : null}
      {action && <Button {...action} isCompact style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  narrowContainer: { paddingVertical: spacing.sm },
  texts: { width: '100%', maxWidth: sizes.formMaxWidth, gap: spacing.sm },
  button: { paddingHorizontal: spacing.xl },
});
