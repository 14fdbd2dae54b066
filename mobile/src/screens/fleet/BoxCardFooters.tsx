import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PairAgainButton } from '../../components/box/PairAgainButton';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import { spacing } from '../../theme';
import type { Box } from '../../types/box.types';

interface Props {
  box: Box;
}

export function UnreachableBoxFooter({ box }: Props) {
  const lastSeenText = useLastSeenText(box.id);
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {lastSeenText}
      </AppText>
    </View>
  );
}

export function RevokedBoxFooter({ box }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.message}>
        {t('box.revoked.title')}
      </AppText>
      <PairAgainButton boxId={box.id} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingTop: 0,
  },
  message: { flex: 1 },
});
