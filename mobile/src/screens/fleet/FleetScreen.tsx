import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddRow } from '../../components/AddRow';
import { AppText } from '../../components/AppText';
import { BOX_STATUS_COLORS } from '../../components/box/statusColors';
import { PhoneNetworkNotice } from '../../components/box/PhoneNetworkNotice';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { RenameSheet } from '../../components/RenameSheet';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import { useBoxesStore } from '../../hooks/useStores';
import { isBoxDown } from '../../services/polling/shutdown';
import { colors, spacing } from '../../theme';
import type { Box } from '../../types/box.types';
import type { RootScreenProps } from '../../types/navigation.types';
import { SwipeableBoxCard } from './SwipeableBoxCard';
import { useFleetSummary } from './useFleetSummary';

export function FleetScreen({ navigation }: RootScreenProps<'Fleet'>) {
  const { t } = useTranslation();
  const { boxes, activateBox, renameBox, deleteBox } = useBoxesStore((state) => state);
  const summary = useFleetSummary();
  const isAnyBoxDown = summary.some(({ status }) => isBoxDown(status));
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
        <View style={styles.summary}>
          {summary.map(({ status, label }) => (
            <Chip key={status} color={BOX_STATUS_COLORS[status]} label={label} />
          ))}
        </View>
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

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
