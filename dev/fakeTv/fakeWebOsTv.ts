import http from 'node:http';
import https from 'node:https';
import { WebSocketServer, type WebSocket } from 'ws';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTv, type FakeTvProfile } from './fakeTv';
import type { Unregister } from './fakeTvNetworkInterface';
import { PairingPrompt } from './pairingPrompt';
import { SsapPeer } from './webOs/ssapPeer';
import { createSsapServices, POINTER_SOCKET_PATH, type WebOsFirmware } from './webOs/ssapServices';
import {
  createDescriptionServer,
  DESCRIPTION_PORT,
  DIAL_SERVICE_TYPE,
  registerSsdpResponder,
} from './upnpDevice';

const PLAINTEXT_PORT = 3000;
const TLS_PORT = 3001;
const AIRPLAY_PORT = 7000;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const SSDP_SERVICE_TYPE = 'urn:lge-com:service:webos-second-screen:1';

const DEFAULT_PROFILE: FakeTvProfile = {
  name: 'LG OLED',
  deviceId: '6f3b0c52-7d1e-4a89-b0c4-2e5a91d7f014',
  ip: '127.0.1.20',
  macAddresses: ['02:00:00:00:14:0a', '02:00:00:00:14:0b'],
};

const OPEN_PORTS: Record<WebOsFirmware, number[]> = {
  old: [PLAINTEXT_PORT, DESCRIPTION_PORT],
  transitional: [PLAINTEXT_PORT, TLS_PORT, DESCRIPTION_PORT],
  new: [TLS_PORT, DESCRIPTION_PORT],
};

/** An LG TV that serves SSAP over WebSocket, and responds to SSDP. */
export class FakeWebOsTv extends FakeTv {
  readonly kind = 'webos';
  readonly prompt = new PairingPrompt();
  /** While true, every registration gets error 400. */
  isBooting = false;
  /** While set, every registration gets error 403 with this text. */
  refusalReason: string | null = null;
  /** With a soundbar on ARC, the TV forwards the volume keys and its own level never moves. */
  hasSoundbar = false;
  /** DIAL's `WAKEUP` header is absent while waking over the network is disabled. */
  announcesMacAddress = true;
  private firmware: WebOsFirmware = 'new';
  private readonly peers = new Set<SsapPeer>();

  constructor(network: SimulatedNetwork, profile = DEFAULT_PROFILE) {
    super(network, profile);
  }

  /** Drops the current connections and keeps the pairings. */
  setFirmware(firmware: WebOsFirmware): void {
    this.firmware = firmware;
    this.restartNetworking();
  }

  setSoundbar(hasSoundbar: boolean): void {
    this.hasSoundbar = hasSoundbar;
    this.reportState();
  }

  clearPairings(): void {
    this.prompt.clientKeys.clear();
    this.restartNetworking();
  }

  protected async bindServers(): Promise<void> {
    const tlsServer = this.createTlsServer((options) => https.createServer(options));
    await Promise.all([
      this.bindSsapServer(http.createServer(), 'ws', PLAINTEXT_PORT),
      this.bindSsapServer(tlsServer, 'wss', TLS_PORT),
      this.networkInterface.bindServer(createDescriptionServer(this.name), DESCRIPTION_PORT),
    ]);
  }

  protected joinNetwork(): Unregister[] {
    const { network, name, ip } = this;
    const airPlayService = { name, ip, hostname: 'LGwebOSTV.local', port: AIRPLAY_PORT, txt: {} };
    const unregisterFunctions = [
      ...OPEN_PORTS[this.firmware].map((port) => this.networkInterface.registerPort(port)),
      registerSsdpResponder(network, this, SSDP_SERVICE_TYPE),
      registerSsdpResponder(network, this, DIAL_SERVICE_TYPE, () =>
        this.announcesMacAddress ? [`WAKEUP: MAC=${this.macAddresses[0] ?? ''};Timeout=60`] : [],
      ),
    ];
    if (this.firmware === 'old') return unregisterFunctions;
    return [...unregisterFunctions, network.advertiseService('airplay', airPlayService)];
  }

  protected reportState(): void {
    for (const peer of this.peers) peer.sendSubscriptionUpdates();
  }

  private bindSsapServer(server: http.Server, scheme: string, port: number): Promise<void> {
    new WebSocketServer({ server, autoPong: false }).on('connection', (socket, request) => {
      socket.on('error', () => socket.terminate());
      socket.on('ping', (data) => {
        if (!this.isUnresponsive) socket.pong(data);
      });
      if (request.headers.origin) socket.close(CLOSE_CODE_POLICY_VIOLATION, 'invalid origin');
      else if (request.url === POINTER_SOCKET_PATH) this.acceptPointerSocket(socket);
      else this.acceptMainSocket(socket, `${scheme}://${request.headers.host ?? this.ip}`);
    });
    return this.networkInterface.bindServer(server, port);
  }

  private acceptMainSocket(socket: WebSocket, socketOrigin: string): void {
    const peer = new SsapPeer({
      firmware: this.firmware,
      services: createSsapServices(this, this.firmware, socketOrigin),
      tv: this,
      sendMessage: (message) => {
        if (!this.isUnresponsive) socket.send(JSON.stringify(message));
      },
    });
    this.peers.add(peer);
    socket.on('message', (data: Buffer) => peer.handleText(data.toString()));
    socket.on('close', () => {
      peer.handleClose();
      this.peers.delete(peer);
    });
  }

  private acceptPointerSocket(socket: WebSocket): void {
    socket.on('message', (data: Buffer) => {
      const buttonName = /^type:button\nname:(\w+)\n\n$/.exec(data.toString())?.[1];
      if (!buttonName) return;
      this.recordedKeys.push(buttonName);
      if (this.getState().power === 'screen_off') this.setState({ power: 'on' });
    });
  }
}
