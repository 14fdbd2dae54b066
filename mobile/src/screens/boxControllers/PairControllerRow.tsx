import type { BluetoothState } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../theme';
import { PairControllerSheet } from './PairControllerSheet';

export function PairControllerRow({ bluetooth }: { bluetooth: BluetoothState | undefined }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAdapterMissing = bluetooth?.adapter === 'missing';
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
        isDisabled={isAdapterMissing}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PairControllerSheet bluetooth={bluetooth} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
