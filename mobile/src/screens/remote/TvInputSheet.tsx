import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useBoxesStore } from '../../hooks/useStores';
import { useTvErrorToast, useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { findBox } from '../../store/boxesStore';

interface Props {
  tv: Tv;
  client: TvClient;
  onSwitched: () => void;
  onUseDirectionKeys: () => void;
  onClose: () => void;
}

/** Closes by itself only when the TV reports the chosen input. */
export function TvInputSheet({ tv, client, onSwitched, onUseDirectionKeys, onClose }: Props) {
  const { t } = useTranslation();
  const { inputs, currentInputId, isInputKnown } = useTvState(client, (state) => state);
  const linkedBoxName = useBoxesStore((state) => findBox(state, tv.linkedBoxId)?.name);
  const inputSwitch = useMutation({
    mutationFn: (inputId: string) => client.setInput(inputId),
    onError: useTvErrorToast(tv.kind),
  });

  function switchInput(inputId: string) {
    inputSwitch.mutate(inputId, {
      onSuccess(result) {
        if (result === 'confirmed' || inputId === tv.linkedInputId) onSwitched();
        if (result === 'confirmed') onClose();
      },
    });
  }

  function getSubtitle(inputId: string): string | undefined {
    const isRequested = inputSwitch.variables === inputId;
    if (isRequested && inputSwitch.isPending) return t('remote.input.switching');
    if (isRequested && inputSwitch.data === 'sent') return t('remote.input.unconfirmed');
    return inputId === tv.linkedInputId ? linkedBoxName : undefined;
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('remote.input.title')}
      </AppText>
      <ListGroup>
        {inputs.map(({ id, label }) => {
          const row = { title: label, subtitle: getSubtitle(id), onPress: () => switchInput(id) };
          if (!isInputKnown) return <ListRow key={id} {...row} />;
          return <RadioRow key={id} isSelected={id === currentInputId} {...row} />;
        })}
        {inputs.length === 0 && (
          <ListRow title={t('remote.input.empty')} subtitle={t('tv.details.inputsUnknown')} />
        )}
      </ListGroup>
      {(!isInputKnown || inputSwitch.data === 'sent') && (
        <>
          <AppText variant="secondary">{t('remote.input.ignoredHint')}</AppText>
          <Button
            label={t('remote.input.useDirectionKeys')}
            variant="secondary"
            onPress={() => {
              onClose();
              onUseDirectionKeys();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
