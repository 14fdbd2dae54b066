import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useLinkedTv, useSavedTvs, useTvClient } from '../../hooks/useTvs';
import { AudioOutputSheet } from './AudioOutputSheet';
import { RemoteLayout } from './RemoteLayout';
import { NoTvBar } from './TvBar';
import { TvRemote } from './TvRemote';
import { TvSwitchSheet } from './TvSwitchSheet';
import { useBoxControls } from './useBoxControls';
import { useAudio } from './useBoxSound';
import { useChoiceUntilBlur, useRemoteSheets } from './useRemoteSelection';

export function RemoteControlScreen() {
  const { t } = useTranslation();
  const sheets = useRemoteSheets();
  const { openSheetName, openSheet, closeSheet } = sheets;
  const audio = useAudio();
  const boxControls = useBoxControls(audio, () => openSheet('output'));
  const linkedTv = useLinkedTv();
  // Any other TV can be in another room, so it is controlled only on request.
  const [chosenTvId, chooseTv] = useChoiceUntilBlur<string>();
  const tv = useSavedTvs().find(({ id }) => id === chosenTvId) ?? linkedTv;
  const client = useTvClient(tv?.id);

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Remote')} hasToastSlot />
      {tv && client ? (
        <TvRemote key={tv.id} tv={tv} client={client} box={boxControls} sheets={sheets} />
      ) : (
        <RemoteLayout
          tvBar={<NoTvBar onChooseTv={() => openSheet('switchTv')} />}
          controls={boxControls}
          sheets={sheets}
        />
      )}
      {openSheetName === 'switchTv' && (
        <TvSwitchSheet selectedTvId={tv?.id} onSelect={chooseTv} onClose={closeSheet} />
      )}
      {openSheetName === 'output' && audio.audioState && (
        <AudioOutputSheet
          outputs={audio.audioState.outputs}
          onSelect={audio.setOutput}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
