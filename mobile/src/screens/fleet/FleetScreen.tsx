import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { AppText } from '../../components/AppText';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { RenameSheet } from '../../components/RenameSheet';
import { useAllBoxStatuses } from '../../hooks/useBoxStatus';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useBoxesStore } from '../../hooks/useStores';
import { isBoxDown } from '../../services/polling/shutdown';
import { colors } from '../../theme';
import type { Box } from '../../types/box.types';
import type { RootScreenProps } from '../../types/navigation.types';
import { FleetSummary } from './FleetSummary';
import { SwipeableBoxCard } from './SwipeableBoxCard';

export function FleetScreen({ navigation }: RootScreenProps<'Fleet'>) {
  const { t } = useTranslation();
  const { boxes, activateBox, renameBox, deleteBox } = useBoxesStore((state) => state);
  const isAnyBoxDown = useAllBoxStatuses().some(isBoxDown);
  const deletion = useSaveMutation(deleteBox);
  const [boxToRename, setBoxToRename] = useState<Box | null>(null);
  const [boxToDelete, setBoxToDelete] = useState<Box | null>(null);

  function openBox(box: Box) {
    activateBox(box.id);
    navigation.reset({ routes: [{ name: 'BoxTabs' }] });
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('fleet.title')} />
      <ScreenScrollView>
        <FleetSummary />
        {isAnyBoxDown && <PhoneNetworkNotice />}
        {boxes.map((box) => (
          <SwipeableBoxCard
            key={box.id}
            box={box}
            onOpen={() => openBox(box)}
            onRename={() => setBoxToRename(box)}
            onDelete={() => setBoxToDelete(box)}
          />
        ))}
        <AddRow
          label={t('fleet.addBox')}
          onPress={() => navigation.navigate('Pairing', { method: 'pin' })}
        />
        <AppText variant="secondary" isCentered>
          {t('fleet.hint')}
        </AppText>
      </ScreenScrollView>
      {boxToRename && (
        <RenameSheet
          currentName={boxToRename.name}
          saveName={(name) => renameBox(boxToRename.id, name)}
          onClose={() => setBoxToRename(null)}
        />
      )}
      {boxToDelete && (
        <ConfirmSheet
          icon="trash-2"
          color={colors.danger}
          title={t('fleet.delete.title', { name: boxToDelete.name })}
          message={t('fleet.delete.message')}
          confirmLabel={t('fleet.delete.confirm')}
          isDestructive
          onConfirm={() => deletion.mutate(boxToDelete)}
          onClose={() => setBoxToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
