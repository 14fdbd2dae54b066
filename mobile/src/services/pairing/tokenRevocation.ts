import pLimit from 'p-limit';
import type { PlatformServices } from '../../platform/platform.types';
import type { AgentProfile } from '../../types/box.types';
import { createAgentClient } from '../agent/agentClient';
import { hasErrorCode } from '../agent/agentError';
import { revokePairing } from '../agent/api/phones.api';

type Platform = Pick<PlatformServices, 'sockets' | 'mdns' | 'keychain'>;

/** Also resolves when the agent no longer accepts `token`. */
export async function revokeToken(
  platform: Platform,
  agent: AgentProfile,
  token: string,
): Promise<void> {
  const client = createAgentClient({ platform, token, getEndpoint: () => agent });
  try {
    await revokePairing(client);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  } finally {
    client.closeConnections();
  }
}

/** Named after the agent's key, so that a token is sent only to the key that issued it. */
function getKeychainKey({ certFingerprint }: AgentProfile): string {
  return `replaced-tokens.${certFingerprint}`;
}

/** Keeps the tokens that a new pairing replaced in the keychain, until their agent revokes them. */
export class ReplacedTokens {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly platform: Platform) {}

  addToken(agent: AgentProfile, token: string): Promise<void> {
    return this.updateTokens(agent, (tokens) => [...tokens, token]);
  }

  /** Rejects at the first token that could not be revoked, and keeps it for the next call. */
  async revokeTokens(agent: AgentProfile): Promise<void> {
    for (const token of await this.readTokens(agent)) {
      await revokeToken(this.platform, agent, token);
      await this.updateTokens(agent, (tokens) => tokens.filter((other) => other !== token));
    }
  }

  deleteTokens(agent: AgentProfile): Promise<void> {
    return this.updateTokens(agent, () => []);
  }

  private async readTokens(agent: AgentProfile): Promise<string[]> {
    // The pairing response's schema allows no space in a token.
    return (await this.platform.keychain.getSecret(getKeychainKey(agent)))?.split(' ') ?? [];
  }

  private updateTokens(agent: AgentProfile, applyChange: (tokens: string[]) => string[]) {
    const { keychain } = this.platform;
    return this.runExclusively(async () => {
      const tokens = applyChange(await this.readTokens(agent));
      if (tokens.length === 0) await keychain.deleteSecret(getKeychainKey(agent));
      else await keychain.setSecret(getKeychainKey(agent), tokens.join(' '));
    });
  }
}
