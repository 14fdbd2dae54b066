import { splitScopedUnit } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StateIndicator } from '../../components/StateIndicator';
import { ToggleRow } from '../../components/ToggleRow';
import { formatUnitName } from '../../utils/formatUnitName';
import { joinDetails } from '../../utils/joinDetails';
import type { ServiceItem } from './serviceSections';
import { UNIT_STATUS_COLORS } from './unitStatusColors';

interface Props {
  service: ServiceItem;
  isWatched: boolean;
  onToggle: () => void;
}

export function ServiceToggleRow({ service, isWatched, onToggle }: Props) {
  const { t } = useTranslation();
  const { unit, status, description } = service;
  const { scope } = splitScopedUnit(unit);
  const stateText = joinDetails([t(`services.status.${status}`), t(`services.scope.${scope}`)]);

  return (
    <ToggleRow
      title={formatUnitName(unit)}
      subtitle={description ? `${stateText}\n${description}` : stateText}
      leading={<StateIndicator color={UNIT_STATUS_COLORS[status]} />}
      isOn={isWatched}
      onToggle={onToggle}
    />
  );
}
