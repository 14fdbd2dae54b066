import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useNameField } from '../../hooks/useNameField';
import { useBoxesStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { useTvOffers } from '../boxSetup/useTvOffers';

export function NameBoxScreen({ navigation }: RootScreenProps<'NameBox'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const renameBox = useBoxesStore((state) => state.renameBox);
  const { showToast } = useToast();
  // Discovery runs while the user types, so the Dashboard never waits for it.
  const { unlinkedTvs, unpairedTvs } = useTvOffers();
  const hasTvOffer = unlinkedTvs.length + unpairedTvs.length > 0;
  const { fieldProps, submitName } = useNameField({
    initialName: box.name,
    saveName: (name) => renameBox(box.id, name),
    onSaved: openNextScreen,
  });

  function openNextScreen() {
    if (hasTvOffer) {
      navigation.reset({ routes: [{ name: 'BoxTabs' }, { name: 'TvOffer' }] });
      return;
    }
    navigation.replace('BoxTabs');
    showToast('success', t('boxSetup.paired'), {
      label: t('boxSetup.readiness.open'),
      onPress: () => navigation.navigate('Readiness'),
    });
  }

  return (
    <ScreenFrame isNarrow>
      <ScreenScrollView>
        <HeroHeading
          graphic={<IconTile icon="check" color={colors.positive} shape="large" />}
          title={t('pairing.name.title')}
          message={t('pairing.name.message')}
        />
        <TextField {...fieldProps} />
        <Button
          label={t(hasTvOffer ? 'boxSetup.continue' : 'pairing.name.submit')}
          onPress={submitName}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
