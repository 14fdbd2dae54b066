import http from 'node:http';
import https from 'node:https';
import { WebSocketServer, type WebSocket } from 'ws';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTv, type FakeTvProfile } from './fakeTv';
import type { Unregister } from './fakeTvNetworkInterface';
import { PairingPrompt } from './pairingPrompt';
import { ChannelPeer } from './tizen/channelPeer';
import { buildDeviceInfo, type TizenModel } from './tizen/deviceInfo';
import { createDescriptionServer, DESCRIPTION_PORT, registerSsdpResponder } from './upnpDevice';

const PLAINTEXT_PORT = 8001;
const TLS_PORT = 8002;
const AIRPLAY_PORT = 7000;
const SSDP_SERVICE_TYPE = 'urn:samsung.com:device:RemoteControlReceiver:1';

const DEFAULT_PROFILE: FakeTvProfile = {
  name: 'Samsung QLED',
  deviceId: 'c1d94e07-52ab-4f36-9e18-7b30a6f2d516',
  ip: '127.0.1.22',
  macAddresses: ['02:00:00:00:16:0a'],
};

/** A Samsung TV with the REST API and the WebSocket channels of Tizen. It ignores input keys. */
export class FakeTizenTv extends FakeTv {
  readonly kind = 'tizen';
  readonly prompt = new PairingPrompt();
  override hasNetworkStandby = true;
  /** Models since 2020 often do not respond to the request for the app list. */
  listsApps = true;
  /** Some models drop text until the client has emitted `custom.remote.textReceived`. */
  needsTextAnnouncement = true;
  /** Some models leave standby as soon as a WebSocket opens. */
  wakesOnWebSocket = false;
  /** A Frame reports `PowerState` `on` while it shows art. */
  isShowingArt = false;
  private model: TizenModel = 'current';
  private readonly peers = new Set<ChannelPeer>();

  constructor(network: SimulatedNetwork, profile = DEFAULT_PROFILE) {
    super(network, profile);
  }

  /** Drops the current connections and keeps the pairings. */
  setModel(model: TizenModel): void {
    this.model = model;
    this.restartNetworking();
  }

  setArtMode(isShowingArt: boolean): void {
    this.isShowingArt = isShowingArt;
    this.reportState();
  }

  clearPairings(): void {
    this.prompt.clientKeys.clear();
    this.restartNetworking();
  }

  handleKey(keyName: string, isLongPress: boolean): void {
    const { power, isMuted } = this.getState();
    this.recordedKeys.push(keyName);
    if (keyName === 'KEY_POWER') {
      const togglesArtMode = this.model === 'frame' && power === 'on' && !isLongPress;
      if (togglesArtMode) this.setArtMode(!this.isShowingArt);
      else this.togglePower();
    }
    if (power !== 'on') return;
    if (keyName === 'KEY_VOLUP') this.stepVolume(1);
    if (keyName === 'KEY_VOLDOWN') this.stepVolume(-1);
    if (keyName === 'KEY_MUTE') this.setState({ isMuted: !isMuted });
  }

  protected async bindServers(): Promise<void> {
    const tlsServer = this.createTlsServer((options) => https.createServer(options));
    await Promise.all([
      this.bindApiServer(http.createServer(), PLAINTEXT_PORT),
      this.bindApiServer(tlsServer, TLS_PORT),
      this.networkInterface.bindServer(
        createDescriptionServer(`[TV] ${this.name}`),
        DESCRIPTION_PORT,
      ),
    ]);
  }

  protected joinNetwork(): Unregister[] {
    const { network, networkInterface, name, ip } = this;
    const unregisterFunctions = [
      networkInterface.registerPort(PLAINTEXT_PORT),
      networkInterface.registerPort(DESCRIPTION_PORT),
      registerSsdpResponder(network, this, SSDP_SERVICE_TYPE),
    ];
    if (!this.usesTokens) return unregisterFunctions;
    const txt = { manufacturer: 'Samsung' };
    return [
      ...unregisterFunctions,
      networkInterface.registerPort(TLS_PORT),
      network.advertiseService('airplay', {
        name,
        ip,
        hostname: 'Samsung.local',
        port: AIRPLAY_PORT,
        txt,
      }),
    ];
  }

  protected reportState(): void {
    for (const peer of this.peers) peer.sendChanges();
  }

  private get usesTokens(): boolean {
    return this.model === 'current' || this.model === 'frame';
  }

  private bindApiServer(server: http.Server, port: number): Promise<void> {
    server.on('request', (request, response) => {
      if (this.isUnresponsive) return;
      if (request.url !== '/api/v2/') response.writeHead(404).end();
      else response.end(JSON.stringify(buildDeviceInfo(this, this.model)));
    });
    new WebSocketServer({ server }).on('connection', (socket, request) => {
      this.acceptSocket(socket, new URL(request.url ?? '/', `ws://${this.ip}`), port);
    });
    return this.networkInterface.bindServer(server, port);
  }

  private acceptSocket(socket: WebSocket, url: URL, port: number): void {
    if (this.wakesOnWebSocket && this.getState().power === 'standby')
      this.setState({ power: 'on' });
    const peer = new ChannelPeer(this, socket, url);
    this.peers.add(peer);
    socket.on('close', () => this.peers.delete(peer));
    if (!this.usesTokens) peer.authorizeByName();
    else if (port === TLS_PORT) peer.authorizeByToken();
    else peer.closeWithEvent('ms.channel.unauthorized');
  }
}
