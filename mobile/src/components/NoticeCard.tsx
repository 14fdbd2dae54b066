import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** True where a notice is all that its screen shows. It then fills the screen, as an empty state. */
export const IsSoleNoticeContext = createContext(false);

interface Props {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A tinted banner that states a condition. `children` offer the next step. */
export function NoticeCard({ icon, color = colors.caution, title, message, children }: Props) {
  if (use(IsSoleNoticeContext)) {
    return (
      <EmptyState isAlert icon={icon} color={color} title={title} message={message}>
        {children}
      </EmptyState>
    );
  }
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
