import type { ActionId } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkLinkedInput } from '../../services/tv/linkedInput';
import { describeTvError } from '../../services/tv/describeTvError';
import type { Tv, TvState } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import { useToast } from '../../hooks/useToast';
import { useLinkedTv, useTvClient, useTvsStore, useTvState } from '../../hooks/useTvs';

/** HDMI-CEC reports no input, and the TV cannot be turned off later, so being on is enough. */
function canTurnOffWithBox(tv: Tv, state: TvState): boolean {
  return tv.kind === 'cec' ? canControlTv(state) : checkLinkedInput(tv, state) === 'showing';
}

/** Null unless `actionId` suspends or powers off the active box while its TV is on that input. */
export function useTvPowerOffOffer(actionId: ActionId, { isAcceptedByDefault = true } = {}) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const linkedTv = useLinkedTv();
  const tv = actionId === 'suspend' || actionId === 'power-off' ? linkedTv : undefined;
  const client = useTvClient(tv?.id);
  const retainClient = useTvsStore((state) => state.retainClient);
  const isOffered = useTvState(client, (state) => tv !== undefined && canTurnOffWithBox(tv, state));
  const [isAccepted = isAcceptedByDefault, setIsAccepted] = useState<boolean>();
  if (!tv || !client || !isOffered) return null;

  const turnOffTv = async () => {
    // The user can have selected another input while the box was shutting down.
    if (!isAccepted || !canTurnOffWithBox(tv, client.getState())) return;
    await client.setPower(false).catch((error: unknown) => {
      showToast('error', t('wake.tvOff.failed', { cause: describeTvError(error, tv.kind) }));
    });
  };

  /** `runAction` resolves to whether it succeeded. A failure leaves a TV on the network on. */
  const runWithTvPowerOff = async (runAction: () => Promise<boolean>) => {
    // The sheet's own lease ends when it closes, which is before the action has finished.
    const releaseClient = retainClient(client);
    // Only a box that is still awake can reach the TV behind its adapter.
    const isTvFirst = tv.adapterBoxId !== null;
    try {
      if (isTvFirst) await turnOffTv();
      if ((await runAction()) && !isTvFirst) await turnOffTv();
    } finally {
      releaseClient();
    }
  };

  const subtitleKey = tv.kind === 'cec' ? 'wake.tvOff.subtitleInputUnknown' : 'wake.tvOff.subtitle';
  const subtitle = t(subtitleKey, { name: tv.name });
  return { subtitle, isAccepted, setIsAccepted, runWithTvPowerOff };
}
