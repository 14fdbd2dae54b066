import {
  invitationSchema,
  invitationStatusSchema,
  phonesResponseSchema,
  removePhoneResponseSchema,
  type Invitation,
  type InvitationStatus,
  type Phone,
  type PhoneAccess,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export async function fetchPhones(client: AgentClient): Promise<Phone[]> {
  const request = { method: 'GET', path: '/v1/phones' } as const;
  return (await client.requestJson(request, phonesResponseSchema)).phones;
}

export function removePhone(client: AgentClient, phoneId: string): Promise<{ isSaved: boolean }> {
  const path = `/v1/phones/${encodeURIComponent(phoneId)}`;
  return client.requestJson({ method: 'DELETE', path }, removePhoneResponseSchema);
}

/** Replaces this phone's previous invitation. */
export function createInvitation(client: AgentClient, access: PhoneAccess): Promise<Invitation> {
  const request = { method: 'POST', path: '/v1/invitation', body: { access } } as const;
  return client.requestJson(request, invitationSchema);
}

export function fetchInvitationStatus(client: AgentClient): Promise<InvitationStatus> {
  return client.requestJson({ method: 'GET', path: '/v1/invitation' }, invitationStatusSchema);
}

/** Revokes this phone's token on the agent. */
export async function revokePairing(client: AgentClient): Promise<void> {
  await client.sendRequest({ method: 'DELETE', path: '/v1/pairing' });
}
