import type { MediaCommand, MediaPlayer, MediaState } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { parseMediaPlayer } from './parseMediaPlayer';

const MPRIS_NAME_PREFIX = 'org.mpris.MediaPlayer2.';
// Each read starts one busctl process per player.
const MAX_PLAYER_COUNT = 8;
const MPRIS_METHODS: Record<MediaCommand, string> = {
  'play-pause': 'PlayPause',
  next: 'Next',
  previous: 'Previous',
};

const busNamesReplySchema = z.object({ data: z.tuple([z.array(z.string())]) });

/**
 * Prefers a playing player to a paused one, and ignores an idle one, such as an open browser.
 * `lastControlledId` breaks ties, so that Play resumes the player that Pause paused.
 */
export async function readMediaState(
  host: LinuxHost,
  lastControlledId?: string,
): Promise<MediaState> {
  const playerIds = await listPlayerIds(host);
  playerIds.sort((a, b) => Number(b === lastControlledId) - Number(a === lastControlledId));
  const players = await Promise.all(playerIds.map((playerId) => readPlayer(host, playerId)));
  const activePlayer =
    players.find((player) => player?.status === 'playing') ??
    players.find((player) => player?.status === 'paused') ??
    players.find((player) => player?.title);
  return { player: activePlayer ?? null };
}

export async function sendMediaCommand(
  host: LinuxHost,
  playerId: string,
  command: MediaCommand,
  requester: Requester,
): Promise<void> {
  // D-Bus would start an installed player that is not running.
  if (!(await listPlayerIds(host)).includes(playerId)) {
    throw new ApiError('not_found', `No such media player is running: playerId=${playerId}`);
  }
  const values = { playerId, methodName: MPRIS_METHODS[command] };
  await runCheckedCommand(host, 'controlMediaPlayer', { values, requester });
}

async function listPlayerIds(host: LinuxHost): Promise<string[]> {
  const stdout = await runCheckedCommand(host, 'listBusNames');
  const [busNames] = parseJsonOutput('busctl', stdout, busNamesReplySchema).data;
  return busNames
    .filter((busName) => busName.startsWith(MPRIS_NAME_PREFIX))
    .map((busName) => busName.slice(MPRIS_NAME_PREFIX.length))
    .sort()
    .slice(0, MAX_PLAYER_COUNT);
}

/** Resolves to null when the player has exited or does not respond. */
async function readPlayer(host: LinuxHost, playerId: string): Promise<MediaPlayer | null> {
  const { exitCode, stdout } = await runCommand(host, 'readMediaPlayer', { values: { playerId } });
  return exitCode === 0 ? parseMediaPlayer(stdout, playerId) : null;
}
