import type { LogLine } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { usePlatform } from '../../hooks/useAppRuntime';
import { applyOpacity, colors, sizes, spacing } from '../../theme';
import { formatLineHeading, getPriorityName, type PriorityName } from './logLineText';

const PRIORITY_STYLES: Record<PriorityName, { color: string; isHighlighted: boolean }> = {
  emergency: { color: colors.danger, isHighlighted: true },
  alert: { color: colors.danger, isHighlighted: true },
  critical: { color: colors.danger, isHighlighted: true },
  error: { color: colors.danger, isHighlighted: true },
  warning: { color: colors.caution, isHighlighted: true },
  notice: { color: colors.brand, isHighlighted: false },
  info: { color: colors.text, isHighlighted: false },
  debug: { color: colors.textSecondary, isHighlighted: false },
};

interface Props {
  line: LogLine;
  onCopy: (message: string) => void;
}

export function LogLineRow({ line, onCopy }: Props) {
  const { t } = useTranslation();
  const { getTimeMs } = usePlatform();
  const { color, isHighlighted } = PRIORITY_STYLES[getPriorityName(line)];

  return (
    <PressableScale
      accessibilityHint={t('logs.copyHint')}
      onPress={() => onCopy(line.message)}
      style={[
        styles.row,
        isHighlighted && { borderLeftColor: color, backgroundColor: applyOpacity(color, 0.08) },
      ]}
    >
      <AppText variant="mono">{formatLineHeading(line, getTimeMs())}</AppText>
      <AppText variant="mono" color={color}>
        {line.message}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
});
