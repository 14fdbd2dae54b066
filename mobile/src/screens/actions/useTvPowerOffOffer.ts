import type { ActionId } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLinkedTv, useTvClient, useTvState } from '../../hooks/useTvs';
import {
  getTvPowerOffReason,
  sendWithTvPowerOff,
  type PowerRequest,
} from '../../runtime/tvPowerOff';
import { runBestEffort } from '../../utils/runBestEffort';

/** `tvOffer` is null unless `actionId` suspends or powers off a box that its TV may be showing. */
export function useTvPowerOffOffer(actionId: ActionId, { isTvInUse = false } = {}) {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const linkedTv = useLinkedTv();
  const tv = actionId === 'suspend' || actionId === 'power-off' ? linkedTv : undefined;
  const client = useTvClient(tv?.id);
  const reason = useTvState(client, (state) => (tv ? getTvPowerOffReason(tv, state) : null));
  const [userChoice, setIsAccepted] = useState<boolean>();
  // Someone can be watching another input of a TV that reports none.
  const isAccepted = reason !== null && (userChoice ?? (!isTvInUse && reason !== 'inputUnknown'));

  /** Also turns off the TV when the offer is accepted. `request` must report its own failure. */
  function submitRequest(request: PowerRequest): void {
    runBestEffort(
      tv && client && isAccepted
        ? sendWithTvPowerOff(runtime, { ...tv, client }, request)
        : request.sendRequest(),
    );
  }

  const tvOffer = reason && {
    subtitle: t(`wake.tvOff.subtitles.${reason}`, { name: tv?.name }),
    isAccepted,
    setIsAccepted,
  };
  return { tvOffer, submitRequest };
}
