import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useInputChannel } from '../../hooks/useInputChannel';
import { useLinkedTv, useSavedTvs, useTvClient } from '../../hooks/useTvs';
import { AddTvPrompt } from './AddTvPrompt';
import { BoxKeypad } from './BoxKeypad';
import { BoxVolumeCard } from './BoxVolumeCard';
import { MediaCard } from './MediaCard';
import { RemoteLayout } from './RemoteLayout';
import { TvKeypad } from './TvKeypad';
import { TvPanel } from './TvPanel';
import { TvSwitchSheet } from './TvSwitchSheet';

const KEYPAD_TARGETS = ['box', 'tv'] as const;
type KeypadTarget = (typeof KEYPAD_TARGETS)[number];

export function RemoteControlScreen() {
  const { t } = useTranslation();
  const channel = useInputChannel();
  const isBoxAvailable = useIsBoxAvailable();
  const tvs = useSavedTvs();
  const linkedTv = useLinkedTv();
  const [selectedTvId, setSelectedTvId] = useState<string>();
  const [target, setTarget] = useState<KeypadTarget>('box');
  const [isSwitchSheetOpen, setIsSwitchSheetOpen] = useState(false);
  const tv = tvs.find(({ id }) => id === selectedTvId) ?? linkedTv ?? tvs[0];
  const client = useTvClient(tv?.id);
  const hasTv = tv !== undefined && client !== undefined;

  const tvPanel = hasTv ? (
    <TvPanel
      key={tv.id}
      tv={tv}
      client={client}
      onSwitchTv={() => setIsSwitchSheetOpen(true)}
      onUseDirectionKeys={() => setTarget('tv')}
    />
  ) : (
    <AddTvPrompt />
  );

  // Below the volume card, a new media card would appear unnoticed behind the tab bar.
  const audioCards = isBoxAvailable && (
    <>
      <MediaCard />
      <BoxVolumeCard />
    </>
  );

  return (
    <ScreenFrame>
      <BoxHeader title={t('tabs.Remote')} />
      <ScreenScrollView>
        <RemoteLayout tvPanel={tvPanel} audioCards={audioCards}>
          {hasTv && (
            <SegmentedControl
              segments={KEYPAD_TARGETS.map((value) => ({
                value,
                label: t(`remote.target.${value}`),
              }))}
              selectedValue={target}
              onSelect={setTarget}
            />
          )}
          {hasTv && target === 'tv' ? (
            <TvKeypad tv={tv} client={client} />
          ) : (
            <BoxKeypad channel={channel} />
          )}
        </RemoteLayout>
      </ScreenScrollView>
      {hasTv && isSwitchSheetOpen && (
        <TvSwitchSheet
          selectedTvId={tv.id}
          onSelect={setSelectedTvId}
          onClose={() => setIsSwitchSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
