import type { BluetoothPad } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';
import { usePadCommand } from './useBluetooth';

export function ConnectPadButton({ pad }: { pad: BluetoothPad }) {
  const { t } = useTranslation();
  const connectMutation = usePadCommand('connect');
  return (
    <Button
      label={t('controllers.connect.button')}
      accessibilityLabel={t('controllers.connect.label', { name: pad.name })}
      variant="secondary"
      isCompact
      isLoading={connectMutation.isPending}
      onPress={() => connectMutation.mutate(pad)}
    />
  );
}

export function ForgetPadButton({ pad }: { pad: BluetoothPad }) {
  const { t } = useTranslation();
  const forgetMutation = usePadCommand('forget');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('controllers.forget.button')}
        accessibilityLabel={t('controllers.forget.label', { name: pad.name })}
        variant="dangerTinted"
        isCompact
        isLoading={forgetMutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="gamepad"
          color={colors.danger}
          title={t('controllers.forget.title', { name: pad.name })}
          message={t('controllers.forget.message')}
          confirmLabel={t('controllers.forget.confirm')}
          isDestructive
          onConfirm={() => forgetMutation.mutate(pad)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
