import { useEffect } from 'react';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useLiveState } from '../../hooks/useLiveState';
import { isBoxDown } from '../../services/polling/shutdown';
import { useGameLibrary } from '../games/useGames';
import { ContinuePlaying, RECENT_GAME_COUNT } from './ContinuePlaying';
import { NowPlayingCard } from './NowPlayingCard';

const LIBRARY_REFETCH_OPTIONS = { refetchIntervalMs: 60_000 };

/** The running game, or else the recent ones. It keeps the library and its covers cached. */
export function PlaySection() {
  const boxId = useActiveBox().id;
  const status = useBoxStatus(boxId);
  const runningTitle = useLiveState(boxId, (state) => state.telemetry?.nowPlaying?.title);
  const { games = [], isReadingCache, refetch } = useGameLibrary(LIBRARY_REFETCH_OPTIONS);
  const isOnline = status === 'online';

  // Starting or ending a game changes the order of the library.
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch, runningTitle]);

  const isDown = isBoxDown(status);
  if (runningTitle !== undefined) return <NowPlayingCard />;
  if (isReadingCache || !(isOnline || isDown || status === 'connecting')) return null;

  const recentGames = games
    .slice(0, RECENT_GAME_COUNT)
    .filter((game) => game.lastPlayedAt !== null);
  if (recentGames.length > 0) return <ContinuePlaying games={recentGames} />;
  return isDown ? null : <NowPlayingCard />;
}
