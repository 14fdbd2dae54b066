import { isRestartAllowed } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StateIndicator } from '../../components/StateIndicator';
import { getUnitStatus } from '../../services/units/unitStatus';
import { sizes, spacing } from '../../theme';
import { RestartServiceButton } from '../services/RestartServiceButton';
import { UNIT_STATUS_COLORS } from '../services/unitStatusColors';
import { useUnitState } from '../services/useServices';

/** The state and the Restart button above the log of a service that a phone may restart. */
export function UnitStatusBar({ unit }: { unit: string }) {
  const { t } = useTranslation();
  const unitState = useUnitState(unit);
  if (!unitState || !isRestartAllowed(unit)) return null;

  const status = getUnitStatus(unitState);
  return (
    <View style={styles.bar}>
      <StateIndicator color={UNIT_STATUS_COLORS[status]} />
      <AppText variant="row" style={styles.status}>
        {t(`services.status.${status}`)}
      </AppText>
      <RestartServiceButton unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
    paddingLeft: spacing.xs,
  },
  status: { flex: 1 },
});
