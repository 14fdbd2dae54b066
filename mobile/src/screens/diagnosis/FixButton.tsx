import type { BoxAction } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { CautionText } from '../../components/CautionText';
import { useIsActionPending } from '../../hooks/useActions';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import {
  useLinkedTv,
  useTvClient,
  useTvErrorToast,
  useTvState,
  useTvPowerOn,
} from '../../hooks/useTvs';
import type { BoxSoundFix, Fix } from '../../services/diagnosis/diagnosis.types';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { getInputLabel } from '../../services/tv/tvStatus';
import { InputListButton } from './InputListButton';
import { BoxSoundButton, TvSoundButton } from './SoundFixButtons';

interface Props {
  fix: Fix;
  variant: ButtonVariant;
  /** Opens the action's confirmation. */
  onSelectAction: (action: BoxAction) => void;
  /** Called when a switch of the TV's input has been sent or has failed. */
  onInputSelected?: () => void;
  onSoundFixIneffective?: (fix: BoxSoundFix) => void;
}

export function FixButton({
  fix,
  variant,
  onSelectAction,
  onInputSelected,
  onSoundFixIneffective,
}: Props) {
  const tv = useLinkedTv();
  const client = useTvClient(tv?.id);

  if (fix.kind === 'run_action') {
    return <ActionButton action={fix.action} variant={variant} onSelectAction={onSelectAction} />;
  }
  if (fix.kind === 'free_space') return <FreeSpaceButton variant={variant} />;
  if (fix.kind === 'turn_on_box') return <TurnOnBoxButton />;
  if (fix.kind === 'change_box_sound') {
    return <BoxSoundButton fix={fix} variant={variant} onIneffective={onSoundFixIneffective} />;
  }
  if (!tv || !client) return null;
  if (fix.kind === 'change_tv_sound') return <TvSoundButton fix={fix} tv={tv} client={client} />;
  if (fix.kind === 'turn_on_tv') return <TurnOnTvButton tv={tv} client={client} />;
  if (!client.features.canSelectInput) {
    return <InputListButton tv={tv} client={client} variant={variant} onClosed={onInputSelected} />;
  }
  if (tv.linkedInputId === null) return null;
  return (
    <InputButton
      tv={tv}
      client={client}
      inputId={tv.linkedInputId}
      variant={variant}
      onSettled={onInputSelected}
    />
  );
}

interface ActionButtonProps extends Pick<Props, 'variant' | 'onSelectAction'> {
  action: BoxAction;
}

function ActionButton({ action, variant, onSelectAction }: ActionButtonProps) {
  const { t } = useTranslation();
  const isPending = useIsActionPending(action.id);
  return (
    <Button
      label={t(`actions.${action.id}.title`)}
      variant={variant}
      isLoading={isPending}
      onPress={() => onSelectAction(action)}
    />
  );
}

function FreeSpaceButton({ variant }: Pick<Props, 'variant'>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('storage.title')}
      variant={variant}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}

function TurnOnBoxButton() {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const { id, name } = useActiveBox();
  return (
    <Button
      label={t('power.turnOnBox', { name })}
      icon="power"
      onPress={() => playController.turnOnBox(id)}
    />
  );
}

interface TvButtonProps {
  tv: Tv;
  client: TvClient;
}

function TurnOnTvButton({ tv, client }: TvButtonProps) {
  const { t } = useTranslation();
  const { turnOnTv, isTurningOn, errorMessage } = useTvPowerOn(tv, client);
  const label = t(isTurningOn ? 'tv.status.turningOn' : 'diagnosis.turnOnTv');
  return (
    <>
      <CautionText message={errorMessage} />
      <Button label={label} icon="power" isLoading={isTurningOn} onPress={() => turnOnTv()} />
    </>
  );
}

interface InputButtonProps extends TvButtonProps {
  inputId: string;
  variant: ButtonVariant;
  onSettled?: () => void;
}

function InputButton({ tv, client, inputId, variant, onSettled }: InputButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const input = useTvState(client, ({ inputs }) => getInputLabel(inputs, inputId));
  const { mutate, isPending } = useMutation({
    mutationFn: () => client.setInput(inputId),
    onSuccess(result) {
      if (result === 'sent') showToast('info', t('diagnosis.tvCommandUnconfirmed'));
    },
    onError: useTvErrorToast(tv.kind),
    onSettled,
  });
  const label = t('diagnosis.selectInput', { input });
  return <Button label={label} variant={variant} isLoading={isPending} onPress={() => mutate()} />;
}
