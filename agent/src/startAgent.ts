import { PHONES_CAPABILITY } from '@armrest/shared';
import { createAgentContext } from './agentContext';
import { CAPABILITIES, CAPABILITY_NAMES } from './capabilities';
import { isAgentRunning } from './control/controlClient';
import { startControlServer } from './control/controlServer';
import { buildAdvertisement, buildQrPayload, type AgentEndpoint } from './discovery/agentEndpoint';
import { createInfoRoutes } from './discovery/info.routes';
import type { LinuxHost, ServiceAdvertisement } from './host/linuxHost.types';
import { ConnectionTable } from './http/connectionTable';
import { createApiApp } from './http/createApiApp';
import { startHttpsServer, type ListenOptions } from './http/httpsServer';
import { isLoopbackAddress } from './http/peerAddress';
import { DeviceRegistry } from './pairing/deviceRegistry';
import { InvitationService } from './pairing/invitation.service';
import { createPairingRoutes } from './pairing/pairing.routes';
import { PairingService } from './pairing/pairing.service';
import type { PairingCode } from './pairing/pairing.types';
import { createPhonesRoutes } from './pairing/phones.routes';
import { PinLockout } from './pairing/pinLockout';
import { PinScreen } from './pairing/pinScreen';
import type { PairedDevice } from './state/pairedDevice';
import { loadStateStore } from './state/stateStore';
import { computeFingerprint } from './state/tlsIdentity';

export interface RunningAgent {
  port: number;
  fingerprint: string;
  /** Also set on loopback, where the agent does not advertise. */
  advertisement: ServiceAdvertisement;
  routes: { method: string; path: string }[];
  /** Opens a new PIN, as `armrest-agent pair` does. */
  openPairing: () => Promise<PairingCode>;
  listDevices: () => PairedDevice[];
  revokeDevice: (deviceId: string) => void;
  stop: () => Promise<void>;
}

/** Rejects when another agent runs for this user, the state is damaged or the port is taken. */
export async function startAgent(host: LinuxHost, options: ListenOptions): Promise<RunningAgent> {
  // Two agents would overwrite each other's state file.
  if (await isAgentRunning(host)) {
    throw new Error(`armrest-agent is already running for the user ${host.userName}.`);
  }
  const store = await loadStateStore(host);
  const { tlsIdentity } = store.state;
  const fingerprint = computeFingerprint(tlsIdentity);

  const context = createAgentContext(host);
  const connections = new ConnectionTable();
  const devices = new DeviceRegistry(context, store);
  const buildPayload = (code: string) => buildQrPayload(host, endpoint, code);
  const pairing = new PairingService(host, devices, new PinLockout(host, store), buildPayload);
  const invitations = new InvitationService(context, devices, pairing, buildPayload);
  const app = createApiApp(host, {
    findDevice: (token) => devices.findDevice(token),
    connections,
    publicRoutes: createPairingRoutes(pairing, invitations, new PinScreen(context, devices)),
    authenticatedRoutes: [
      createPhonesRoutes(devices, invitations),
      createInfoRoutes(host, fingerprint, [...CAPABILITY_NAMES, PHONES_CAPABILITY]),
      ...Object.values(CAPABILITIES).map((createRoutes) => createRoutes(context)),
    ],
  });

  const httpsServer = await startHttpsServer(host, { ...options, app, tlsIdentity, connections });
  const endpoint: AgentEndpoint = { ...httpsServer.boundAddress, fingerprint };
  const stopControlServer = await startControlServer(host, pairing, devices);
  const advertisement = buildAdvertisement(host, endpoint);
  const withdrawService = isLoopbackAddress(endpoint.address)
    ? null
    : host.advertiseService(advertisement);

  return {
    port: endpoint.port,
    fingerprint,
    advertisement,
    // Hono lists middleware as routes with the method ALL.
    routes: app.routes
      .filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => ({ method, path })),
    openPairing: () => Promise.resolve(pairing.openPairing()),
    listDevices: () => devices.listDevices(),
    revokeDevice: (deviceId) => devices.revokeDevice(deviceId),
    async stop() {
      context.events.emit('stopping');
      pairing.cancelPin();
      invitations.cancelAllInvitations();
      await Promise.all([withdrawService?.(), stopControlServer(), httpsServer.stopServer()]);
      store.closeStore();
    },
  };
}
