import type { BluetoothPad } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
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
