import { raceWithTimeout } from '@armrest/shared';
import type { TvContext } from '../tvProtocol.types';
import { openTizenChannel } from './tizenChannel';
import { buildArtStatusCommand } from './tizenMessages';

const ART_STATUS_TIMEOUT_MS = 2000;

/**
 * Returns the function that tells whether a Frame shows art, which its `PowerState` does not reveal.
 * Some firmware never responds on the art channel, and then counts as showing none.
 */
export function createArtModeReader(context: TvContext): (token: string) => Promise<boolean> {
  let isShowingArt = false;
  let firstReport: Promise<void> | null = null;

  function subscribeToArtMode(token: string): Promise<void> {
    return new Promise((resolve, reject) => {
      openTizenChannel(context, {
        channelName: 'com.samsung.art-app',
        token,
        timeoutMs: ART_STATUS_TIMEOUT_MS,
        onEvent(event, socket) {
          if (event.type === 'art_ready') socket.sendText(buildArtStatusCommand());
          if (event.type !== 'art_mode') return;
          isShowingArt = event.isShowingArt;
          resolve();
        },
        onClose: () => (firstReport = null),
      }).catch(reject);
    });
  }

  return async function readArtMode(token) {
    firstReport ??= raceWithTimeout(subscribeToArtMode(token), ART_STATUS_TIMEOUT_MS, 'Art mode');
    await firstReport.catch(() => undefined);
    return isShowingArt;
  };
}
