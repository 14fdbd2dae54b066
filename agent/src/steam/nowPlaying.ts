import type { NowPlaying } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { listRunningGames } from './runningGames';

/** Describes the most recently started game. Only the first call for a game reads Steam's files. */
export async function readNowPlaying(context: AgentContext): Promise<NowPlaying | null> {
  const [game] = listRunningGames(context.processScanner);
  if (!game) return null;

  const app = await context.steamLibrary.describeRunningApp(game.appId);
  return {
    title: app?.name ?? `Steam app ${game.appId}`,
    appId: game.appId,
    coverUrl: app?.coverUrl ?? null,
    startedAt: new Date(game.startedAtMs).toISOString(),
  };
}
