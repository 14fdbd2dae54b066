import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonVariant } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useTvErrorToast, useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient, TvKey } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import { DirectionRing } from '../remote/DirectionRing';

const RING_DIAMETER_PT = 220;

interface Props {
  tv: Tv;
  client: TvClient;
  variant: ButtonVariant;
  onClosed?: () => void;
}

/** For a TV without input selection: opens the TV's own list of inputs, and a D-pad for it. */
export function InputListButton({ tv, client, variant, onClosed }: Props) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const showErrorToast = useTvErrorToast(tv.kind);
  const isDisabled = !useTvState(client, canControlTv);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pressKey = (key: TvKey) => void client.pressKey(key).catch(showErrorToast);

  function openInputList() {
    pressKey('source');
    setIsSheetOpen(true);
  }

  function closeSheet() {
    setIsSheetOpen(false);
    onClosed?.();
  }

  return (
    <>
      <Button label={t('diagnosis.chooseInput')} variant={variant} onPress={openInputList} />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <AppText role="heading" variant="heading">
            {t('diagnosis.chooseInput')}
          </AppText>
          <AppText variant="secondary">{t('diagnosis.chooseInputHint', { box: box.name })}</AppText>
          <View style={styles.ring}>
            <DirectionRing
              diameter={RING_DIAMETER_PT}
              isDisabled={isDisabled}
              onKeyPress={pressKey}
            />
          </View>
          <Button label={t('common.done')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
});
