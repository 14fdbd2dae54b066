import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatUnitName } from '../../utils/formatUnitName';

// Keeps part of the previous option visible, which shows that the row scrolls.
const SELECTED_OPTION_INSET = 56;

export interface UnitPickerProps {
  units: string[];
  selectedUnit: string;
  onSelect: (unit: string) => void;
  onEdit: () => void;
}

export function UnitPicker({ units, selectedUnit, onSelect, onEdit }: UnitPickerProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByUnit, setOffsetsByUnit] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByUnit[selectedUnit] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_OPTION_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('logs.picker')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.options}
    >
      {units.map((unit) => (
        <PressableScale
          key={unit}
          role="radio"
          aria-checked={unit === selectedUnit}
          onPress={() => onSelect(unit)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByUnit((offsets) => ({ ...offsets, [unit]: layout.x }))
          }
          style={[styles.option, unit === selectedUnit && styles.selectedOption]}
        >
          <AppText
            variant="label"
            color={unit === selectedUnit ? colors.textOnAccent : colors.text}
            numberOfLines={1}
          >
            {formatUnitName(unit, units)}
          </AppText>
        </PressableScale>
      ))}
      <IconButton icon="edit-2" label={t('logs.editServices')} onPress={onEdit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.gap },
  options: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  option: {
    minHeight: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.fill,
  },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.brand },
});
