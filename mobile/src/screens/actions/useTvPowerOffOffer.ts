import type { ActionId } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkLinkedInput } from '../../services/tv/linkedInput';
import { describeTvError } from '../../services/tv/describeTvError';
import { useToast } from '../../hooks/useToast';
import { useLinkedTv, useTvClient, useTvsStore, useTvState } from '../../hooks/useTvs';

/** Null unless `actionId` suspends or powers off the active box while its TV is on that input. */
export function useTvPowerOffOffer(actionId: ActionId) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const linkedTv = useLinkedTv();
  const tv = actionId === 'suspend' || actionId === 'power-off' ? linkedTv : undefined;
  const client = useTvClient(tv?.id);
  const retainClient = useTvsStore((state) => state.retainClient);
  const inputStatus = useTvState(client, (state) => tv && checkLinkedInput(tv, state));
  const [isAccepted, setIsAccepted] = useState(true);
  if (!tv || !client || inputStatus !== 'showing') return null;

  /** Leaves the TV on when the offer is declined or the action fails. Never rejects. */
  const turnOffTvAfter = async (hasActionSucceeded: Promise<boolean>) => {
    if (!isAccepted) return;
    // The sheet's own lease ends when it closes, which is before the action has finished.
    const releaseClient = retainClient(client);
    try {
      if (!(await hasActionSucceeded)) return;
      // The user can have selected another input while the box was shutting down.
      if (checkLinkedInput(tv, client.getState()) === 'showing') await client.setPower(false);
    } catch (error) {
      showToast('error', t('wake.tvOff.failed', { cause: describeTvError(error, tv.kind) }));
    } finally {
      releaseClient();
    }
  };

  return { tvName: tv.name, isAccepted, setIsAccepted, turnOffTvAfter };
}
