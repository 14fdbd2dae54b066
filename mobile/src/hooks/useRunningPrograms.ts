import type { NowPlaying } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  getProgramKey,
  getTargetKey,
  listRunningPrograms,
  type ProgramKey,
} from '../services/games/runningPrograms';
import { useActiveBox } from './useActiveBox';
import { useAppRuntime } from './useAppRuntime';
import { useIsBoxAvailable } from './useBoxStatus';
import { useLiveState } from './useLiveState';

/** The games and launchers of the active box's last poll, newest first. */
export function useRunningPrograms(): NowPlaying[] {
  const boxId = useActiveBox().id;
  return listRunningPrograms({
    nowPlaying: useLiveState(boxId, (state) => state.telemetry?.nowPlaying),
    runningPrograms: useLiveState(boxId, (state) => state.telemetry?.runningPrograms),
  });
}

/** Returns a function that gives the badge of a program that is starting or playing. */
export function useProgramBadge(): (key: ProgramKey) => string | undefined {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const isBoxAvailable = useIsBoxAvailable();
  const runningKeys = useRunningPrograms().map(getProgramKey);
  const startingKeys = useStore(useAppRuntime().playStore, (state) => state.startingLaunches)
    .filter((launch) => launch.boxId === boxId)
    .map(({ target }) => getTargetKey(target));

  return function getBadge(key) {
    if (!isBoxAvailable) return undefined;
    if (runningKeys.includes(key)) return t('games.playing');
    return startingKeys.includes(key) ? t('games.starting') : undefined;
  };
}
