import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxHeader } from '../../components/box/BoxHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitView } from '../../components/layout/SplitView';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useIsTablet } from '../../hooks/useWindowSize';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { colors, radii, spacing } from '../../theme';
import type { BoxTabScreenProps } from '../../types/navigation.types';
import { UnitLog } from './UnitLog';
import { UnitPicker, type UnitPickerProps } from './UnitPicker';
import { UnitSidebar } from './UnitSidebar';
import { WatchUnitPrompt } from './WatchUnitPrompt';

export function LogsScreen({ navigation, route: { params } }: BoxTabScreenProps<'Logs'>) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const marginBottom = useBottomPadding();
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
  const log = (
    <UnitLog
      key={unit}
      unit={unit}
      showsErrorsOnly={showsErrorsOnly}
      onToggleErrorsOnly={() => setShowsErrorsOnly(!showsErrorsOnly)}
    />
  );
  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Logs')} />
      {isTablet ? (
        <SplitView sidebar={<UnitSidebar {...pickerProps} />}>
          <View style={[styles.panel, { marginBottom }]}>
            {/* The panel ends above the tab bar, so its content needs no padding for it. */}
            <TabBarLayoutContext value={undefined}>{log}</TabBarLayoutContext>
          </View>
        </SplitView>
      ) : (
        <>
          <UnitPicker {...pickerProps} />
          {log}
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
});
