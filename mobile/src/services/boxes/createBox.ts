import { v4 as createUuid } from 'uuid';
import type { AgentProfile, Box } from '../../types/box.types';
import { MAX_NAME_LENGTH } from '../../utils/validateName';

export function stripLocalSuffix(hostname: string): string {
  return hostname.replace(/\.local$/i, '');
}

export function createTokenRef(): string {
  return `box-token.${createUuid()}`;
}

/** A new box, named after its hostname. */
export function createBox(profile: AgentProfile, createdAt: string): Box {
  const name = stripLocalSuffix(profile.hostname).slice(0, MAX_NAME_LENGTH);
  return { ...profile, id: createUuid(), name, tokenRef: createTokenRef(), createdAt };
}
