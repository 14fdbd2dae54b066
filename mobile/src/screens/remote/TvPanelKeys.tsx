import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { RepeatingKeyTile } from '../../components/RepeatingKeyTile';
import { useTvErrorToast } from '../../hooks/useTvCommands';
import { useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient, VolumeDirection } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import { spacing } from '../../theme';

interface Props {
  tv: Tv;
  client: TvClient;
  onChooseInput: () => void;
}

export function TvPanelKeys({ tv, client, onChooseInput }: Props) {
  const { t } = useTranslation();
  const showErrorToast = useTvErrorToast(tv.kind);
  const isDisabled = !useTvState(client, canControlTv);
  const isMuted = useTvState(client, (state) => state.isMuted === true);

  function stepVolume(direction: VolumeDirection) {
    client.stepVolume(direction).catch(showErrorToast);
  }

  function toggleMute() {
    client.setMute(!isMuted).catch(showErrorToast);
  }

  return (
    <EqualColumns gap={spacing.sm}>
      <RepeatingKeyTile
        icon="minus"
        label={t('remote.tv.volume')}
        aria-label={t('remote.tv.volumeDown')}
        isDisabled={isDisabled}
        onPress={() => stepVolume('down')}
      />
      <RepeatingKeyTile
        icon="plus"
        label={t('remote.tv.volume')}
        aria-label={t('remote.tv.volumeUp')}
        isDisabled={isDisabled}
        onPress={() => stepVolume('up')}
      />
      <KeyTile
        icon="volume-x"
        label={t(isMuted ? 'remote.tv.unmute' : 'remote.tv.mute')}
        isSelected={isMuted}
        isDisabled={isDisabled}
        onPress={toggleMute}
      />
      <KeyTile
        icon="log-in"
        label={t('remote.tv.input')}
        isDisabled={isDisabled}
        onPress={onChooseInput}
      />
    </EqualColumns>
  );
}
