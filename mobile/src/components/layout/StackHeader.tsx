import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { HeaderTitleArea } from '../toast/ToastSlot';

interface Props {
  title: string;
  hasToastSlot?: boolean;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, hasToastSlot, children }: Props) {
  return (
    <View style={styles.header}>
      <BackButton />
      <HeaderTitleArea hasToastSlot={hasToastSlot}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
      </HeaderTitleArea>
      {children}
    </View>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.goBack')}
      onPress={() => navigation.goBack()}
    />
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
});
