import type { BoxAction } from '@armrest/shared';
import { useState } from 'react';
import { useActions } from '../../hooks/useActions';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useHasCapability } from '../../hooks/useHasCapability';
import { useLiveState } from '../../hooks/useLiveState';
import { sortDownloads } from '../../services/games/downloads';
import { useRunAction } from '../actions/useRunAction';
import { useTvPowerOffOffer } from '../actions/useTvPowerOffOffer';
import { useDownloads } from '../games/useGames';
import type { SleepChoice } from './SleepChoiceList';
import { DEFAULT_SLEEP_DELAY_S, useStartSleepTimer } from './useSleepTimer';

// Applies until the box's actions have loaded. The agent checks support again for each request.
const DEFAULT_ACTION: BoxAction = {
  id: 'suspend',
  danger: 'disruptive',
  isSupported: true,
  unsupportedReason: null,
};

export function useSleepForm() {
  const game = useLiveState(useActiveBox().id, (state) => state.telemetry?.nowPlaying?.title);
  const action = useActions().lastData?.find(({ id }) => id === 'suspend') ?? DEFAULT_ACTION;
  const downloads = sortDownloads(useDownloads().data ?? []);
  const hasTimer = useHasCapability('sleep-timer');
  const immediateSleep = useRunAction(action);
  const timerStart = useStartSleepTimer();
  const [choice, setChoice] = useState<SleepChoice>('now');
  const [delayS, setDelayS] = useState(DEFAULT_SLEEP_DELAY_S);
  // Someone who sets a delay, or who is still playing, keeps watching the TV.
  const isTvInUse = choice === 'delay' || (choice === 'downloads' && game !== undefined);
  const { tvOffer, submitRequest } = useTvPowerOffOffer('suspend', { isTvInUse });

  function listChoices(): SleepChoice[] {
    if (!hasTimer) return ['now'];
    // A download that finishes while the sheet is open must not change what the button does.
    const hasDownloads = downloads.length > 0 || choice === 'downloads';
    return hasDownloads ? ['now', 'downloads', 'delay'] : ['now', 'delay'];
  }

  function sendRequest(): Promise<unknown> {
    if (choice === 'now') return immediateSleep.mutateAsync();
    return timerStart.mutateAsync(
      choice === 'delay' ? { trigger: 'delay', delayS } : { trigger: 'downloads' },
    );
  }

  return {
    choiceListProps: {
      choices: listChoices(),
      selectedChoice: choice,
      downloads,
      game,
      onSelect: setChoice,
    },
    action,
    hasTimer,
    choice,
    delayS,
    setDelayS,
    tvOffer,
    submitForm: () => submitRequest({ sendRequest, isDeferred: choice !== 'now' }),
  };
}
