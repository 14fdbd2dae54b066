import type { BluetoothState } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { colors } from '../../theme';
import { PairControllerSheet } from './PairControllerSheet';
import { usePadCommand } from './useBluetooth';

export function PairControllerRow({ bluetooth }: { bluetooth: BluetoothState | undefined }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAdapterMissing = bluetooth?.adapter === 'missing';
  const isBoxAvailable = useIsBoxAvailable();
  // The box cannot cancel a pairing, so its result must outlast the sheet.
  const pairing = usePadCommand('pair', { isErrorVisible: isSheetOpen });

  if (isSheetOpen && !isBoxAvailable) setIsSheetOpen(false);

  function openSheet() {
    if (pairing.isError) pairing.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        title={t('controllers.pair.title')}
        subtitle={t(isAdapterMissing ? 'controllers.pair.noAdapter' : 'controllers.pair.hint')}
        leading={
          <IconTile
            icon="bluetooth"
            color={isAdapterMissing ? colors.textSecondary : colors.brand}
          />
        }
        isDisabled={isAdapterMissing || !isBoxAvailable}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <PairControllerSheet
          bluetooth={bluetooth}
          pairing={pairing}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
