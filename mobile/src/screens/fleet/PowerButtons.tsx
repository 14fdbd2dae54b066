import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsActionPending } from '../../hooks/useActions';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { hasTrialEnded } from '../../store/entitlementStore';
import type { Box } from '../../types/box.types';
import { SleepSheet } from '../sleep/SleepSheet';

interface Props {
  box: Box;
}

/** Opens the Sleep sheet, or the paywall when the trial has ended. */
export function SleepButton({ box }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isLocked = useEntitlementStore(hasTrialEnded);
  const isPending = useIsActionPending('suspend');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('actions.suspend.title')}
        accessibilityLabel={t('power.sleep.title', { name: box.name })}
        icon="moon"
        variant="secondary"
        isCompact
        isLoading={isPending}
        onPress={() => (isLocked ? navigation.popTo('BoxTabs') : setIsSheetOpen(true))}
      />
      {isSheetOpen && <SleepSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Starts Turn on from the box's Dashboard, or opens the paywall when the trial has ended. */
export function TurnOnButton({ box }: Props) {
  const { t } = useTranslation();
  const { boxesStore, playController } = useAppRuntime();
  const navigation = useRootNavigation();
  const isLocked = useEntitlementStore(hasTrialEnded);

  function turnOnBox(): void {
    boxesStore.getState().activateBox(box.id);
    navigation.popTo('BoxTabs', { screen: 'Dashboard' });
    // The box can be in another room, where someone is watching its TV.
    if (!isLocked) playController.turnOnBox(box.id, { keepsTvInput: true });
  }

  return (
    <Button
      label={t('power.turnOn')}
      accessibilityLabel={t('power.turnOnBox', { name: box.name })}
      icon="power"
      variant="secondary"
      isCompact
      onPress={turnOnBox}
    />
  );
}
