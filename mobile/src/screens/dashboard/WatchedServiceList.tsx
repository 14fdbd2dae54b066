import { canRestartUnit } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StateIndicator } from '../../components/StateIndicator';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getUnitStatus } from '../../services/units/unitStatus';
import { formatUnitName } from '../../utils/formatUnitName';
import { RestartableRow } from '../services/RestartableRow';
import { UNIT_STATUS_COLORS } from '../services/unitStatusColors';
import { useUnitState } from '../services/useServices';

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
            <RestartableRow key={unit} unit={unit}>
              <WatchedServiceRow unit={unit} name={formatUnitName(unit, units)} />
            </RestartableRow>
          ))}
        </ListGroup>
      )}
    </>
  );
}

function WatchedServiceRow({ unit, name }: { unit: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unitState = useUnitState(unit);
  const status = getUnitStatus(unitState);

  return (
    <ListRow
      title={name}
      subtitle={t(`services.status.${status}`)}
      accessibilityHint={t('services.opensLogHint')}
      leading={<StateIndicator color={UNIT_STATUS_COLORS[status]} />}
      trailing={unitState && canRestartUnit(unitState) ? null : undefined}
      onPress={() => navigation.navigate('BoxTabs', { screen: 'Logs', params: { unit } })}
    />
  );
}
