import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOX_STATUS_COLORS } from '../../components/box/boxStatusColors';
import { Chip } from '../../components/Chip';
import { useAllBoxStatuses } from '../../hooks/useBoxStatus';
import { spacing } from '../../theme';
import type { BoxStatus } from '../../types/box.types';

const STATUS_ORDER: BoxStatus[] = [
  'online',
  'connecting',
  'restarting',
  'asleep',
  'off',
  'agent_error',
  'unreachable',
  'key_changed',
  'revoked',
];

export function FleetSummary() {
  const { t } = useTranslation();
  const boxStatuses = useAllBoxStatuses();
  return (
    <View style={styles.strip}>
      {STATUS_ORDER.map((status) => {
        const boxCount = boxStatuses.filter((boxStatus) => boxStatus === status).length;
        if (boxCount === 0) return null;
        return (
          <Chip
            key={status}
            color={BOX_STATUS_COLORS[status]}
            label={t(`fleet.summary.${status}`, { count: boxCount })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
