import { useState } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StackHeader } from '../../components/layout/StackHeader';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useToggleWatchedUnit } from '../../hooks/useToggleWatchedUnit';
import type { RootScreenProps } from '../../types/navigation.types';
import { formatUnitName } from '../../utils/formatUnitName';
import { UnitLog } from './UnitLog';
import { WatchUnitPrompt } from './WatchUnitPrompt';

/** A unit's log above a diagnosis, so that Back returns to the diagnosis. */
export function ErrorLinesScreen({ route }: RootScreenProps<'ErrorLines'>) {
  const { unit } = route.params;
  const watchedUnits = useWatchedUnits();
  const toggleWatchedUnit = useToggleWatchedUnit();
  const [showsErrorsOnly, setShowsErrorsOnly] = useState(true);
  const name = formatUnitName(unit, watchedUnits);

  return (
    <ScreenFrame>
      <StackHeader title={name} />
      {watchedUnits.includes(unit) ? (
        <UnitLog
          unit={unit}
          showsErrorsOnly={showsErrorsOnly}
          onToggleErrorsOnly={() => setShowsErrorsOnly(!showsErrorsOnly)}
        />
      ) : (
        <WatchUnitPrompt cause="notWatched" name={name} onPress={() => toggleWatchedUnit(unit)} />
      )}
    </ScreenFrame>
  );
}
