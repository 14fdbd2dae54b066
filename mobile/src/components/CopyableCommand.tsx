import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../hooks/useCopyText';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  command: string;
}

export function CopyableCommand({ command }: Props) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <PressableScale
      aria-label={t('common.copyCommand', { command })}
      onPress={() => copyText(command)}
      style={fieldStyles.frame}
    >
      <AppText variant="mono" color={colors.text} style={styles.command}>
        {command}
      </AppText>
      <View style={fieldStyles.accessory}>
        <Icon name="copy" size={18} color={colors.brand} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  command: { flex: 1, minWidth: 0, paddingVertical: spacing.gap },
});
