import { BLUETOOTH_UNIT, canRestartUnit } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { UpdateAgentSheet } from '../../components/box/UpdateAgentSheet';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useActiveBox, useWatchedUnits } from '../../hooks/useActiveBox';
import { useHasCapability } from '../../hooks/useHasCapability';
import { colors } from '../../theme';
import { formatUnitName } from '../../utils/formatUnitName';
import { useRestartService } from './useRestartService';
import { useUnitState } from './useServices';

interface Props {
  unit: string;
  style?: StyleProp<ViewStyle>;
}

/** Restarts a watched unit after one confirmation. Renders nothing for a unit that the agent refuses. */
export function RestartServiceButton({ unit, style }: Props) {
  const { t } = useTranslation();
  const name = formatUnitName(unit, useWatchedUnits());
  const unitState = useUnitState(unit);
  const { sendRestart, isRestarting } = useRestartService(unit, name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const canRestart = unitState !== undefined && canRestartUnit(unitState);
  if (!canRestart && !isRestarting && !isSheetOpen) return null;
  return (
    <>
      <Button
        label={t('services.restart.label')}
        accessibilityLabel={t('services.restart.item', { name })}
        variant="secondary"
        isCompact
        isLoading={isRestarting}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <RestartSheet
          unit={unit}
          name={name}
          onConfirm={sendRestart}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface SheetProps {
  unit: string;
  name: string;
  onConfirm: () => void;
  onClose: () => void;
}

function RestartSheet({ unit, name, onConfirm, onClose }: SheetProps) {
  const { t } = useTranslation();
  const box = useActiveBox();
  if (!useHasCapability('service-restart')) return <UpdateAgentSheet onClose={onClose} />;

  const context = unit === BLUETOOTH_UNIT ? 'bluetooth' : undefined;
  return (
    <ConfirmSheet
      icon="refresh-cw"
      color={colors.caution}
      title={t('services.restart.question', { name, box: box.name })}
      message={t('services.restart.consequence', { context })}
      confirmLabel={t('services.restart.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
