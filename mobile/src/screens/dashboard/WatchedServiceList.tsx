import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StateIndicator } from '../../components/StateIndicator';
import { useActiveBox, useWatchedUnits } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getUnitStatus } from '../../services/units/unitStatus';
import { colors } from '../../theme';
import { formatUnitName } from '../../utils/formatUnitName';
import { UNIT_STATUS_COLORS } from '../services/unitStatusColors';

export function WatchedServiceList() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const units = useWatchedUnits();
  const openEditor = () => navigation.navigate('WatchedServices');

  return (
    <>
      <SectionHeader
        title={t('services.title')}
        action={{ label: t('common.edit'), onPress: openEditor }}
      />
      {units.length === 0 ? (
        <AddRow label={t('services.watchService')} onPress={openEditor} />
      ) : (
        <ListGroup>
          {units.map((unit) => (
            <WatchedServiceRow key={unit} unit={unit} name={formatUnitName(unit, units)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function WatchedServiceRow({ unit, name }: { unit: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useLiveState(useActiveBox().id, ({ telemetry }) => {
    const unitState = telemetry?.services?.find((service) => service.unit === unit);
    return unitState ? getUnitStatus(unitState) : 'unknown';
  });
  const color = UNIT_STATUS_COLORS[status];

  return (
    <ListRow
      title={name}
      accessibilityHint={t('services.opensLogHint')}
      leading={<StateIndicator color={color} />}
      trailing={
        <AppText variant="secondary" color={color === colors.positive ? undefined : color}>
          {t(`services.status.${status}`)}
        </AppText>
      }
      onPress={() => navigation.navigate('BoxTabs', { screen: 'Logs', params: { unit } })}
    />
  );
}
