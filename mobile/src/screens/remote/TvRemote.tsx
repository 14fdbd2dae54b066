import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToast } from '../../hooks/useToast';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import type { BoxControls } from './remote.types';
import { RemoteLayout } from './RemoteLayout';
import { TvAppsSheet } from './TvAppsSheet';
import { TvBar } from './TvBar';
import { TvInputSheet } from './TvInputSheet';
import { ChannelPad } from './TvKeys';
import { TvTextSheet } from './TvTextSheet';
import { useKeypadTarget, type RemoteSheets } from './useRemoteSelection';
import { useTvControls } from './useTvControls';

const KEYPAD_TARGETS = ['box', 'tv'] as const;

interface Props {
  tv: Tv;
  client: TvClient;
  box?: BoxControls;
  sheets: RemoteSheets;
}

/** Remote with a TV. The keypad controls the box or the TV, and the rocker always the TV. */
export function TvRemote({ tv, client, box, sheets }: Props) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { openSheetName, openSheet, closeSheet } = sheets;
  const { keyProps, ...tvControls } = useTvControls(tv, client, openSheet);
  const hasTvNotice = tvControls.notice !== null;
  const { target, chooseTarget, resetTarget } = useKeypadTarget({ tv, client, box, hasTvNotice });
  const controls = box && target === 'box' ? { ...box, volume: tvControls.volume } : tvControls;
  const segments = KEYPAD_TARGETS.map((value) => ({ value, label: t(`remote.target.${value}`) }));
  const sheetProps = { tv, client, onClose: closeSheet };

  function chooseInput() {
    if (client.features.canSelectInput) {
      openSheet('input');
      return;
    }
    keyProps.onKeyPress('source');
    chooseTarget('tv');
    showToast('info', t('remote.input.chooseOnTv'));
  }

  return (
    <>
      <RemoteLayout
        tvBar={
          <TvBar
            tv={tv}
            client={client}
            onSwitchTv={() => openSheet('switchTv')}
            onChooseInput={chooseInput}
            onTurnOn={resetTarget}
          />
        }
        targetSelector={
          box && (
            <SegmentedControl segments={segments} selectedValue={target} onSelect={chooseTarget} />
          )
        }
        controls={controls}
        tabletExtras={
          <>
            {tvControls.extras}
            {box?.extras}
          </>
        }
        channelPad={<ChannelPad {...keyProps} />}
        sheets={sheets}
        onKeypadUse={() => chooseTarget(target)}
      />
      {openSheetName === 'input' && (
        <TvInputSheet
          {...sheetProps}
          onSwitched={resetTarget}
          onUseDirectionKeys={() => chooseTarget('tv')}
        />
      )}
      {openSheetName === 'apps' && (
        <TvAppsSheet {...sheetProps} onLaunched={() => chooseTarget('tv')} />
      )}
      {openSheetName === 'text' && <TvTextSheet {...sheetProps} />}
    </>
  );
}
