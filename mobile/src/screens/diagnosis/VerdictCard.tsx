import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';

interface Props {
  color: string;
  title: string;
  message: string;
  isBusy?: boolean;
  children?: ReactNode;
}

export function VerdictCard({ color, title, message, isBusy = false, children }: Props) {
  useAnnouncement(title);
  return (
    <Card tintColor={color} style={styles.card}>
      <View accessible role="alert" aria-busy={isBusy} style={styles.summary}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          {isBusy && <ActivityIndicator aria-hidden color={color} />}
        </View>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
