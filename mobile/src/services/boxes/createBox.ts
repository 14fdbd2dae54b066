import { v4 as createUuid } from 'uuid';
import type { AgentProfile, Box } from '../../types/box.types';
import { MAX_NAME_LENGTH } from '../../utils/validateName';

export function stripLocalSuffix(hostname: string): string {
  return hostname.replace(/\.local$/i, '');
}

/** A new box, named after its hostname. */
export function createBox(profile: AgentProfile, createdAt: string): Box {
  const id = createUuid();
  const name = stripLocalSuffix(profile.hostname).slice(0, MAX_NAME_LENGTH);
  return { ...profile, id, name, tokenRef: `box-token.${id}`, createdAt };
}
