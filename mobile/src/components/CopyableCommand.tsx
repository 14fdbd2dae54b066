import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../hooks/useCopyText';
import { useHasLargeText } from '../hooks/useWindowSize';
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
  const hasLargeText = useHasLargeText();
  return (
    <PressableScale
      aria-label={t('common.copyCommand', { command })}
      onPress={() => copyText(command)}
      style={fieldStyles.frame}
    >
      {/* A single Text would also wrap at a hyphen, which splits `--exec` into `-` and `-exec`. */}
      <View style={[styles.words, { columnGap: hasLargeText ? spacing.gap : spacing.sm }]}>
        {command.split(' ').map((word, index) => (
          <AppText key={index} variant="mono" color={colors.text} style={styles.word}>
            {word}
          </AppText>
        ))}
      </View>
      <View style={fieldStyles.accessory}>
        <Icon name="copy" size={18} color={colors.brand} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.gap },
  word: { maxWidth: '100%' },
});
