import http from 'node:http';
import https from 'node:https';
import { WebSocketServer, type WebSocket } from 'ws';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTv } from './fakeTv';
import type { Unregister } from './fakeTvNetworkInterface';
import { getTlsIdentity } from './tlsIdentities';
import { PairingPrompt } from './webOs/pairingPrompt';
import { SsapPeer } from './webOs/ssapPeer';
import { createSsapServices, POINTER_SOCKET_PATH, type WebOsFirmware } from './webOs/ssapServices';
import {
  createDescriptionServer,
  DESCRIPTION_PORT,
  registerSsdpResponder,
} from './webOs/upnpDevice';

const PLAINTEXT_PORT = 3000;
const TLS_PORT = 3001;
const AIRPLAY_PORT = 7000;
const CLOSE_CODE_POLICY_VIOLATION = 1008;

const OPEN_PORTS: Record<WebOsFirmware, number[]> = {
  old: [PLAINTEXT_PORT, DESCRIPTION_PORT],
  transitional: [PLAINTEXT_PORT, TLS_PORT, DESCRIPTION_PORT],
  new: [TLS_PORT, DESCRIPTION_PORT],
};

/** An LG TV that speaks SSAP over WebSocket, and answers SSDP. */
export class FakeWebOsTv extends FakeTv {
  readonly kind = 'webos';
  readonly prompt = new PairingPrompt();
  /** While true, every registration gets error 400. */
  isBooting = false;
  private firmware: WebOsFirmware = 'new';
  private readonly peers = new Set<SsapPeer>();

  constructor(network: SimulatedNetwork) {
    super(network, {
      name: 'LG OLED',
      ip: '127.0.1.20',
      macAddresses: ['02:00:00:00:14:0a', '02:00:00:00:14:0b'],
    });
  }

  /** Drops the current connections and keeps the pairings. */
  setFirmware(firmware: WebOsFirmware): void {
    this.firmware = firmware;
    this.restartNetworking();
  }

  clearPairings(): void {
    this.prompt.clientKeys.clear();
    this.restartNetworking();
  }

  protected async bindServers(): Promise<void> {
    const { certificatePem: cert, privateKeyPem: key } = getTlsIdentity('tv');
    await Promise.all([
      this.bindSsapServer(http.createServer(), 'ws', PLAINTEXT_PORT),
      this.bindSsapServer(https.createServer({ cert, key }), 'wss', TLS_PORT),
      this.networkInterface.bindServer(createDescriptionServer(this.name), DESCRIPTION_PORT),
    ]);
  }

  protected joinNetwork(): Unregister[] {
    const { network, name, ip } = this;
    const airPlayService = { name, ip, hostname: 'LGwebOSTV.local', port: AIRPLAY_PORT, txt: {} };
    const unregisterFunctions = [
      ...OPEN_PORTS[this.firmware].map((port) => this.networkInterface.registerPort(port)),
      registerSsdpResponder(network, ip),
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
      prompt: this.prompt,
      isBooting: () => this.isBooting,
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
      if (buttonName) this.recordedKeys.push(buttonName);
    });
  }
}
