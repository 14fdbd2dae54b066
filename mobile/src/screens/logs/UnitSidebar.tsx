import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { StateIndicator } from '../../components/StateIndicator';
import { getUnitStatus } from '../../services/units/unitStatus';
import { spacing } from '../../theme';
import { formatUnitName } from '../../utils/formatUnitName';
import { UNIT_STATUS_COLORS } from '../services/unitStatusColors';
import { useUnitState } from '../services/useServices';
import type { UnitPickerProps } from './UnitPicker';

/** A tablet's `UnitPicker`, which has room for each unit's state. */
export function UnitSidebar({ units, selectedUnit, onSelect, onEdit }: UnitPickerProps) {
  const { t } = useTranslation();
  return (
    <ListGroup style={styles.fill}>
      <View role="radiogroup" aria-label={t('logs.picker')}>
        {units.map((unit) => (
          <UnitRow
            key={unit}
            unit={unit}
            name={formatUnitName(unit, units)}
            isSelected={unit === selectedUnit}
            onPress={() => onSelect(unit)}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Button
          label={t('logs.editServices')}
          icon="edit-2"
          variant="secondary"
          isCompact
          onPress={onEdit}
        />
      </View>
    </ListGroup>
  );
}

interface RowProps {
  unit: string;
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function UnitRow({ unit, name, isSelected, onPress }: RowProps) {
  const { t } = useTranslation();
  const status = getUnitStatus(useUnitState(unit));
  return (
    <RadioRow
      title={name}
      subtitle={t(`services.status.${status}`)}
      leading={<StateIndicator color={UNIT_STATUS_COLORS[status]} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  footer: { padding: spacing.gutter },
});
