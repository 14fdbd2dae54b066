import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A tinted banner that states a condition. `children` offer the next step. */
export function NoticeCard({ icon, color = colors.caution, title, message, children }: Props) {
  return (
    <Card tintColor={color} style={styles.card}>
      <View accessible role="alert" style={styles.summary}>
        <IconTile icon={icon} color={color} />
        <View style={styles.texts}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, gap: 1 },
});
