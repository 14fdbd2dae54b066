import * as z from 'zod';
import { macAddressSchema } from './wakeOnLan.schema';

export const agentInfoSchema = z.object({
  /** Without the `.local` suffix. */
  hostname: z.string(),
  /** The mDNS instance name. It ends in the first digits of the fingerprint. */
  serviceName: z.string(),
  agentVersion: z.string(),
  capabilities: z.array(z.string()),
  macAddresses: z.array(macAddressSchema),
});
export type AgentInfo = z.infer<typeof agentInfoSchema>;
