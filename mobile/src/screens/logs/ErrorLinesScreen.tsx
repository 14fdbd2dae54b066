import { useState } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StackHeader } from '../../components/layout/StackHeader';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import type { RootScreenProps } from '../../types/navigation.types';
import { formatUnitName } from '../../utils/formatUnitName';
import { UnitLog } from './UnitLog';

/** A unit's log above the screen that reported its failure, so that Back returns there. */
export function ErrorLinesScreen({ route }: RootScreenProps<'ErrorLines'>) {
  const { unit } = route.params;
  const name = formatUnitName(unit, useWatchedUnits());
  const [showsErrorsOnly, setShowsErrorsOnly] = useState(true);

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={name} />
      <UnitLog
        key={unit}
        unit={unit}
        showsErrorsOnly={showsErrorsOnly}
        onToggleErrorsOnly={() => setShowsErrorsOnly(!showsErrorsOnly)}
      />
    </ScreenFrame>
  );
}
