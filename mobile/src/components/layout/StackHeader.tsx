import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface Props {
  title: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.goBack')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gap,
  },
  title: { flex: 1 },
});
