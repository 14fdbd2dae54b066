import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitView } from '../../components/layout/SplitView';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useIsTablet } from '../../hooks/useWindowSize';
import type { BoxTabScreenProps } from '../../types/navigation.types';
import { UnitLog } from './UnitLog';
import { UnitPicker, type UnitPickerProps } from './UnitPicker';
import { UnitSidebar } from './UnitSidebar';
import { WatchUnitPrompt } from './WatchUnitPrompt';

export function LogsScreen({ navigation, route: { params } }: BoxTabScreenProps<'Logs'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const watchedUnits = useWatchedUnits();
  const [showsErrorsOnly, setShowsErrorsOnly] = useState(false);
  const unit = params?.unit ?? watchedUnits[0];
  const openEditor = () => navigation.navigate('WatchedServices');

  if (unit === undefined) {
    return (
      <ScreenFrame>
        <BoxHeader title={t('tabs.Logs')} />
        <WatchUnitPrompt cause="noServices" onPress={openEditor} />
      </ScreenFrame>
    );
  }

  const pickerProps: UnitPickerProps = {
    units: watchedUnits.includes(unit) ? watchedUnits : [...watchedUnits, unit],
    selectedUnit: unit,
    onSelect: (selectedUnit) => navigation.setParams({ unit: selectedUnit }),
    onEdit: openEditor,
  };
  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Logs')} />
      {!isTablet && <UnitPicker {...pickerProps} />}
      <SplitView sidebar={isTablet ? <UnitSidebar {...pickerProps} /> : null}>
        <Panel>
          <UnitLog
            key={unit}
            unit={unit}
            showsErrorsOnly={showsErrorsOnly}
            onToggleErrorsOnly={() => setShowsErrorsOnly(!showsErrorsOnly)}
          />
        </Panel>
      </SplitView>
    </ScreenFrame>
  );
}
