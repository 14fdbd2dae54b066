import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useToggleWatchedUnit } from '../../hooks/useToggleWatchedUnit';
import type { BoxTabScreenProps } from '../../types/navigation.types';
import { formatUnitName } from '../../utils/formatUnitName';
import { UnitLog } from './UnitLog';
import { UnitPicker } from './UnitPicker';
import { WatchUnitPrompt } from './WatchUnitPrompt';

export function LogsScreen({ navigation, route: { params } }: BoxTabScreenProps<'Logs'>) {
  const { t } = useTranslation();
  const watchedUnits = useWatchedUnits();
  const toggleWatchedUnit = useToggleWatchedUnit();
  const unit = params?.unit ?? watchedUnits[0];
  const [showsErrorsOnly, setShowsErrorsOnly] = useState(false);
  const openEditor = () => navigation.navigate('WatchedServices');

  if (unit === undefined) {
    return (
      <ScreenFrame>
        <BoxHeader title={t('tabs.Logs')} />
        <WatchUnitPrompt cause="noServices" onPress={openEditor} />
      </ScreenFrame>
    );
  }

  const isWatched = watchedUnits.includes(unit);
  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Logs')} />
      <UnitPicker
        units={isWatched ? watchedUnits : [...watchedUnits, unit]}
        selectedUnit={unit}
        onSelect={(selectedUnit) => navigation.setParams({ unit: selectedUnit })}
        onEdit={openEditor}
      />
      {isWatched ? (
        <UnitLog
          key={unit}
          unit={unit}
          showsErrorsOnly={showsErrorsOnly}
          onToggleErrorsOnly={() => setShowsErrorsOnly(!showsErrorsOnly)}
        />
      ) : (
        <WatchUnitPrompt
          cause="notWatched"
          name={formatUnitName(unit, watchedUnits)}
          onPress={() => toggleWatchedUnit(unit)}
        />
      )}
    </ScreenFrame>
  );
}
