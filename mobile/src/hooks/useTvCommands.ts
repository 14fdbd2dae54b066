import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { TvClient, TvKind } from '../services/tv/tv.types';
import { hasTvErrorCode } from '../services/tv/tvError';
import { canControlTv } from '../services/tv/tvStatus';
import { describeTvError } from '../services/tv/describeTvError';
import { useToast } from './useToast';
import { useTvState } from './useTvs';

/** Leaving the screen cancels a pending command, which needs no message. */
function describeCommandError(error: unknown, kind: TvKind): string | null {
  return error === null || hasTvErrorCode(error, 'cancelled') ? null : describeTvError(error, kind);
}

export function useTvErrorToast(kind: TvKind): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => {
    const message = describeCommandError(error, kind);
    if (message !== null) showToast('error', message);
  };
}

/** A failure names a setting to look for on the TV, so its message stays until the TV is on. */
export function useTvPowerOn(client: TvClient, kind: TvKind) {
  const isTvAwake = useTvState(
    client,
    (state) => canControlTv(state) || state.connection === 'pairing_required',
  );
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => client.setPower(true),
  });

  useEffect(() => {
    if (isTvAwake) reset();
  }, [isTvAwake, reset]);

  return {
    turnOnTv: mutate,
    isTurningOn: isPending,
    errorMessage: describeCommandError(error, kind),
  };
}
