import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Resolves to the bound address. `port` 0 asks for an ephemeral port. */
export async function listenOnPort(
  server: Server,
  bindAddress: string,
  port: number,
): Promise<AddressInfo> {
  try {
    await once(server.listen(port, bindAddress), 'listening');
  } catch (error) {
    throw new Error(`Cannot listen: host=${bindAddress} port=${port} cause=${String(error)}`, {
      cause: error,
    });
  }
  return server.address() as AddressInfo;
}
