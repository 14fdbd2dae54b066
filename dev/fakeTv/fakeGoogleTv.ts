import net from 'node:net';
import tls from 'node:tls';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTv, type FakeTvProfile, type FakeTvState } from './fakeTv';
import type { Unregister } from './fakeTvNetworkInterface';
import { createCertificateFilter } from './googleTv/certificateFilter';
import { FrameWriter, readFrames, type FrameMode } from './googleTv/frameStream';
import { runPairingExchange } from './googleTv/pairingExchange';
import { RemotePeer } from './googleTv/remotePeer';
import { DIAL_SERVICE_TYPE, registerSsdpResponder } from './upnpDevice';

const REMOTE_PORT = 6466;
const PAIRING_PORT = 6467;
const INPUT_KEY_PREFIX = 'TV_INPUT_';

const DEFAULT_PROFILE: FakeTvProfile = {
  name: 'Bedroom TV',
  deviceId: '02:00:00:00:15:0a',
  ip: '127.0.1.21',
  macAddresses: ['02:00:00:00:15:09'],
};

/** The names in android.view.KeyEvent, without `KEYCODE_`. */
const KEY_NAMES: Record<number, string> = {
  3: 'HOME',
  4: 'BACK',
  7: '0',
  8: '1',
  9: '2',
  10: '3',
  11: '4',
  12: '5',
  13: '6',
  14: '7',
  15: '8',
  16: '9',
  19: 'DPAD_UP',
  20: 'DPAD_DOWN',
  21: 'DPAD_LEFT',
  22: 'DPAD_RIGHT',
  23: 'DPAD_CENTER',
  24: 'VOLUME_UP',
  25: 'VOLUME_DOWN',
  26: 'POWER',
  89: 'MEDIA_REWIND',
  90: 'MEDIA_FAST_FORWARD',
  126: 'MEDIA_PLAY',
  127: 'MEDIA_PAUSE',
  164: 'VOLUME_MUTE',
  165: 'INFO',
  166: 'CHANNEL_UP',
  167: 'CHANNEL_DOWN',
  176: 'SETTINGS',
  178: 'TV_INPUT',
  243: 'TV_INPUT_HDMI_1',
  244: 'TV_INPUT_HDMI_2',
  245: 'TV_INPUT_HDMI_3',
  246: 'TV_INPUT_HDMI_4',
};

/** The socket closes when `serveClient` settles, so a malformed frame ends only its connection. */
function createMutualTlsServer(
  options: tls.TlsOptions,
  serveClient: (socket: tls.TLSSocket) => Promise<void>,
): tls.Server {
  return tls.createServer(
    { ...options, requestCert: true, rejectUnauthorized: false },
    (socket) => {
      const closeSocket = () => socket.destroy();
      socket.on('error', closeSocket);
      serveClient(socket).then(closeSocket, closeSocket);
    },
  );
}

/** A Google TV that speaks the Android TV Remote v2 protocol. */
export class FakeGoogleTv extends FakeTv {
  readonly kind = 'googletv';
  override hasNetworkStandby = true;
  frameMode: FrameMode = 'separate';
  /** Many real models ignore the input keys. An ignored key is still recorded. */
  ignoresInputKeys = false;
  /** Only some models send DIAL's `WAKEUP` header. */
  announcesMacAddress = true;
  acknowledgedPingCount = 0;
  private codeDialog: { code: string; socket: tls.TLSSocket } | null = null;
  private pairedCertificates: Buffer[] = [];
  private readonly peers = new Set<RemotePeer>();

  constructor(network: SimulatedNetwork, profile = DEFAULT_PROFILE) {
    super(network, profile);
  }

  /** The code on the screen, or null when no pairing is open. */
  get pairingCode(): string | null {
    return this.codeDialog && !this.codeDialog.socket.destroyed ? this.codeDialog.code : null;
  }

  /** Simulates a press of Cancel in the TV's code dialog. */
  cancelPairing(): void {
    this.codeDialog?.socket.destroy();
  }

  clearPairings(): void {
    this.pairedCertificates = [];
    this.restartNetworking();
  }

  protected async bindServers(): Promise<void> {
    const pairingTlsServer = this.createTlsServer((options) =>
      createMutualTlsServer(options, (socket) => this.servePairing(socket)),
    );
    // The kernel of a TV that hangs accepts the connection, but no TLS handshake follows.
    const pairingServer = net.createServer((socket) => {
      if (this.isUnresponsive) socket.on('error', () => socket.destroy()).resume();
      else pairingTlsServer.emit('connection', socket);
    });
    const remoteServer = createCertificateFilter(
      this.createTlsServer((options) =>
        createMutualTlsServer(options, (socket) => this.serveRemote(socket)),
      ),
      () => this.pairedCertificates,
    );
    await Promise.all([
      this.networkInterface.bindServer(pairingServer, PAIRING_PORT),
      this.networkInterface.bindServer(remoteServer, REMOTE_PORT),
    ]);
  }

  protected joinNetwork(): Unregister[] {
    return [
      this.networkInterface.registerPort(PAIRING_PORT),
      this.networkInterface.registerPort(REMOTE_PORT),
      this.network.advertiseService('androidtvremote2', {
        name: this.name,
        hostname: 'bedroom-tv.local',
        ip: this.ip,
        port: REMOTE_PORT,
        txt: { bt: this.deviceId.toUpperCase() },
      }),
      registerSsdpResponder(this.network, this, DIAL_SERVICE_TYPE, () =>
        this.announcesMacAddress
          ? this.macAddresses.map((mac) => `WAKEUP: MAC=${mac};Timeout=10`)
          : [],
      ),
    ];
  }

  protected reportState(previousState: FakeTvState): void {
    const { power, volume, isMuted } = this.getState();
    for (const peer of this.peers) {
      if (power !== previousState.power) peer.sendPower();
      if (volume !== previousState.volume || isMuted !== previousState.isMuted) peer.sendVolume();
    }
  }

  private servePairing(socket: tls.TLSSocket): Promise<void> {
    return runPairingExchange(socket, new FrameWriter(socket, this), {
      onCode: (code) => (this.codeDialog = { code, socket }),
      onPaired: (certificate) => this.pairedCertificates.push(certificate.raw),
    });
  }

  private serveRemote(socket: tls.TLSSocket): Promise<void> {
    const peer = new RemotePeer({
      tv: this,
      frameWriter: new FrameWriter(socket, this),
      onKeyCode: (keyCode) => this.handleKey(KEY_NAMES[keyCode] ?? `UNKNOWN_${keyCode}`),
      onPingResponse: () => (this.acknowledgedPingCount += 1),
      onPingTimeout: () => socket.destroy(),
    });
    this.peers.add(peer);
    return peer.serveClient(readFrames(socket)).finally(() => this.peers.delete(peer));
  }

  private handleKey(keyName: string): void {
    this.recordedKeys.push(keyName);
    if (keyName === 'POWER') this.togglePower();
    if (this.getState().power !== 'on') return;
    if (keyName === 'VOLUME_UP') this.stepVolume(1);
    if (keyName === 'VOLUME_DOWN') this.stepVolume(-1);
    if (keyName === 'VOLUME_MUTE') this.setState({ isMuted: !this.getState().isMuted });
    if (keyName.startsWith(INPUT_KEY_PREFIX) && !this.ignoresInputKeys) {
      this.setState({ inputId: keyName.slice(INPUT_KEY_PREFIX.length) });
    }
  }
}
