import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { useSavedTvs } from '../../hooks/useTvs';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { useFleetSummary } from '../fleet/useFleetSummary';

export function DeviceSettings() {
  const activeBoxId = useBoxesStore((state) => state.activeBoxId);
  return (
    <ListGroup>
      <FleetRow />
      <TvsRow />
      {activeBoxId !== null && <PhonesRow />}
      {activeBoxId !== null && <ReadinessRow />}
      {activeBoxId !== null && <DiagnosticsRow boxId={activeBoxId} />}
    </ListGroup>
  );
}

function FleetRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const statusLabels = useFleetSummary().map(({ label }) => label);
  const hasBoxes = statusLabels.length > 0;

  function openFleet() {
    if (hasBoxes) navigation.navigate('Fleet');
    else navigation.navigate('Pairing', { method: 'pin' });
  }

  return (
    <ListRow
      leading={<IconTile icon="server" />}
      title={t('fleet.title')}
      subtitle={hasBoxes ? joinDetails(statusLabels) : t('settings.noBoxes')}
      onPress={openFleet}
    />
  );
}

function TvsRow() {
  const { t } = useTranslation();
  const tvNames = useSavedTvs().map(({ name }) => name);
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={<IconTile icon="tv" color={colors.violet} />}
      title={t('settings.tvs')}
      subtitle={tvNames.length > 0 ? joinDetails(tvNames) : t('settings.noTvs')}
      onPress={() => navigation.navigate('TvList')}
    />
  );
}

function PhonesRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { name } = useActiveBox();
  return (
    <ListRow
      leading={<IconTile icon="users" color={colors.violet} />}
      title={t('phones.title')}
      subtitle={t('phones.summary', { name })}
      onPress={() => navigation.navigate('Phones')}
    />
  );
}

function ReadinessRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      leading={<IconTile icon="check-circle" color={colors.positive} />}
      title={t('boxSetup.readiness.title')}
      subtitle={t('boxSetup.readiness.summary')}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

function DiagnosticsRow({ boxId }: { boxId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useBoxStatus(boxId);
  const latencyMs = useLiveState(boxId, (state) => state.history.at(-1)?.latencyMs);
  return (
    <ListRow
      leading={<IconTile icon="wifi" color={colors.caution} />}
      title={t('diagnostics.title')}
      subtitle={joinDetails([
        t(`box.status.${status}`),
        status === 'online' && t('common.milliseconds', { value: latencyMs }),
      ])}
      onPress={() => navigation.navigate('Diagnostics')}
    />
  );
}
