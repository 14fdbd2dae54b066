import type { PhoneAccess } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { createInvitation, fetchInvitationStatus } from '../../services/agent/api/phones.api';
import { formatInvitationQrText } from '../../services/pairing/qrPayload';

const REFRESH_INTERVAL_MS = 1000;

export type InvitationState =
  | { status: 'loading' }
  | { status: 'failed'; error: Error }
  | { status: 'open'; qrText: string; code: string; remainingS: number }
  | { status: 'paired'; deviceName: string }
  | { status: 'closed' };

/** Creates an invitation on mount, and follows it until a phone has used it or it has closed. */
export function useInvitation(access: PhoneAccess) {
  const box = useActiveBox();
  const client = useAgentClient();
  const { getTimeMs } = usePlatform();
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const {
    mutate,
    data: invitation,
    error,
    submittedAt,
  } = useMutation({
    mutationFn: async () => ({
      ...(await createInvitation(client, access)),
      receivedAtMs: getTimeMs(),
    }),
  });
  const { lastData: outcome } = useAgentQuery(`invitation.${submittedAt}`, fetchInvitationStatus, {
    isEnabled: invitation !== undefined,
    refetchIntervalMs: REFRESH_INTERVAL_MS,
  });

  useEffect(() => mutate(), [mutate]);

  function getState(): InvitationState {
    if (error) return { status: 'failed', error };
    if (!invitation) return { status: 'loading' };
    if (outcome?.status === 'paired') return outcome;

    const elapsedS = Math.max(0, Math.floor((currentTimeMs - invitation.receivedAtMs) / 1000));
    const remainingS = invitation.remainingS - elapsedS;
    if (outcome?.status === 'closed' || remainingS <= 0) return { status: 'closed' };
    const qrText = formatInvitationQrText(box, invitation);
    return { status: 'open', qrText, code: invitation.code, remainingS };
  }

  return { state: getState(), renewInvitation: () => mutate() };
}
