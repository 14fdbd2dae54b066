import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSaveMutation } from '../../hooks/useSaveMutation';
import {
  useSavedTv,
  useTvClient,
  useTvErrorToast,
  useTvsStore,
  useTvState,
} from '../../hooks/useTvs';
import type { Tv } from '../../services/tv/tv.types';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { LinkedInputPicker } from '../tvs/LinkedInputPicker';

export function ConfirmTvInputScreen({ route }: RootScreenProps<'ConfirmTvInput'>) {
  const tv = useSavedTv(route.params.tvId);
  return tv ? <InputConfirmation tv={tv} /> : null;
}

/** Preselects the input on screen. Choosing another one switches the TV, so the user can check it. */
function InputConfirmation({ tv }: { tv: Tv }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const box = useActiveBox();
  const client = useTvClient(tv.id);
  const tvState = useTvState(client, (state) => state);
  const linkTv = useTvsStore((state) => state.linkTv);
  const showTvError = useTvErrorToast(tv.kind);
  const [chosenInputId, setChosenInputId] = useState<string | null>(null);
  const linkedInputId = chosenInputId ?? tvState.currentInputId;

  const { mutate: confirmInput } = useSaveMutation(async (inputId: string | null) => {
    await linkTv(tv.id, { linkedBoxId: box.id, linkedInputId: inputId });
    navigation.replace('Readiness');
  });

  function showInput(inputId: string) {
    setChosenInputId(inputId);
    client?.setInput(inputId).catch(showTvError);
  }

  const messageKey = linkedInputId === null ? 'chooseMessage' : 'confirmMessage';
  return (
    <ScreenFrame isNarrow>
      <ScreenScrollView>
        <HeroHeading
          graphic={<IconTile icon="tv" color={colors.violet} shape="large" />}
          title={t('boxSetup.input.confirmTitle', { name: box.name })}
          message={t(`boxSetup.input.${messageKey}`, { tvName: tv.name })}
        />
        <LinkedInputPicker tv={{ ...tv, linkedInputId }} tvState={tvState} onSelect={showInput} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('boxSetup.input.confirm')}
          isDisabled={linkedInputId === null}
          onPress={() => confirmInput(linkedInputId)}
        />
        <Button
          label={t('boxSetup.skip')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
