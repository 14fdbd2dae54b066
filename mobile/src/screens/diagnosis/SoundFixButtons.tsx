import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { useTvErrorToast } from '../../hooks/useTvs';
import { hasErrorCode } from '../../services/agent/agentError';
import type { BoxSoundFix, TvSoundFix } from '../../services/diagnosis/diagnosis.types';
import { applyBoxSoundFix, applyTvSoundFix } from '../../services/diagnosis/soundFixes';
import type { Tv, TvClient } from '../../services/tv/tv.types';

interface BoxButtonProps {
  fix: BoxSoundFix;
  variant: ButtonVariant;
  onIneffective?: (fix: BoxSoundFix) => void;
}

export function BoxSoundButton({ fix, variant, onIneffective }: BoxButtonProps) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const { queryClient } = useAppRuntime();
  const client = useAgentClient();
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (sentFix: BoxSoundFix) => applyBoxSoundFix(client, sentFix),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [boxId, 'noSound'] }),
    onError(error, sentFix) {
      if (!hasErrorCode(error, 'command_failed')) {
        showErrorToast(error);
        return;
      }
      showToast('error', t('diagnosis.noSound.ineffective', { box: name }));
      onIneffective?.(sentFix);
    },
  });
  const output = fix.change === 'select_output' ? fix.output.name : undefined;
  const label = t(`diagnosis.noSound.boxFixes.${fix.change}`, { output });
  return (
    <Button label={label} variant={variant} isLoading={isPending} onPress={() => mutate(fix)} />
  );
}

interface TvButtonProps {
  fix: TvSoundFix;
  tv: Tv;
  client: TvClient;
}

export function TvSoundButton({ fix, tv, client }: TvButtonProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => applyTvSoundFix(client, fix),
    onSuccess(result) {
      if (result === 'sent') showToast('info', t('diagnosis.tvCommandUnconfirmed'));
    },
    onError: useTvErrorToast(tv.kind),
  });
  const label = t(`diagnosis.noSound.tvFixes.${fix.change}`);
  return <Button label={label} isLoading={isPending} onPress={() => mutate()} />;
}
