import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  color?: string;
  /** A small line above the title. */
  caption?: string;
  title: string;
  message: string;
}

/** The top of a sheet that asks or explains one thing. */
export function SheetSummary({ icon, color, caption, title, message }: Props) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} color={color} shape="large" />
      {caption !== undefined && <AppText variant="secondary">{caption}</AppText>}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
});
