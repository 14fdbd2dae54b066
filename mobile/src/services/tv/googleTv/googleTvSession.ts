import { computeFingerprint } from '../../network/fingerprint';
import type {
  TvEndpoint,
  TvEndpointChanges,
  TvIdentity,
  TvKey,
  TvReadings,
  VolumeDirection,
} from '../tv.types';
import { hasTvErrorCode, TvError } from '../tvError';
import { createOtherDeviceError } from '../tvIdentity';
import { TV_KEY_CODES } from '../tvKeyCodes';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';
import { REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { loadClientIdentity } from './clientIdentity';
import {
  openGoogleTvChannel,
  probeGoogleTv,
  REMOTE_PORT,
  type GoogleTvChannel,
} from './googleTvChannel';
import {
  buildConfigureMessage,
  buildKeyMessage,
  buildPingResponseMessage,
  buildSetActiveMessage,
  parseRemoteMessage,
  REQUESTED_FEATURES,
} from './remoteMessages';

/** The TV pings an idle client every 5 s, so this is three missed pings. */
const IDLE_TIMEOUT_MS = 16_000;
/** Longer than the ping interval, so that the first key after a pause causes no probe. */
const PROBE_INTERVAL_MS = 6000;

// Values of android.view.KeyEvent. KEYCODE_MUTE (91) would mute the microphone, not the speakers.
const KEYCODE_POWER = 26;
const KEYCODE_VOLUME_MUTE = 164;
const KEYCODE_TV_INPUT_HDMI_1 = 243;
const VOLUME_KEY_CODES: Record<VolumeDirection, number> = { up: 24, down: 25 };

/** TLS alert 46 as OpenSSL, BoringSSL and iOS (errSSLPeerCertUnknown) report it. */
const UNKNOWN_CERTIFICATE_PATTERN = /certificate[ _]unknown|-9829/i;

const HDMI_INPUTS = [1, 2, 3, 4].map((port) => ({ id: `HDMI_${port}`, label: `HDMI ${port}` }));

class GoogleTvSession implements TvSession {
  private features = REQUESTED_FEATURES;
  private readings: Partial<TvReadings> = { inputs: HDMI_INPUTS };
  private nextProbeAtMs = 0;

  constructor(
    private readonly channel: GoogleTvChannel,
    private readonly context: TvContext,
    private readonly listener: TvSessionListener,
    readonly endpointChanges: TvEndpointChanges,
  ) {}

  /** The TV accepts keys only after its first power report. */
  async completeHandshake(): Promise<void> {
    while (!this.readings.power) await this.handleNextMessage(REPLY_TIMEOUT_MS);
    this.handleMessagesUntilClosed().catch(this.listener.onClose);
  }

  async setPower(isOn: boolean): Promise<boolean> {
    if ((this.readings.power === 'on') === isOn) return false;
    await this.sendKeyCode(KEYCODE_POWER);
    return true;
  }

  stepVolume(direction: VolumeDirection): Promise<void> {
    return this.sendKeyCode(VOLUME_KEY_CODES[direction]);
  }

  async setMute(isMuted: boolean): Promise<void> {
    if (this.readings.isMuted !== isMuted) await this.sendKeyCode(KEYCODE_VOLUME_MUTE);
  }

  async setInput(inputId: string): Promise<void> {
    const inputIndex = HDMI_INPUTS.findIndex(({ id }) => id === inputId);
    if (inputIndex < 0) throw new TvError('rejected', `Input has no key code: inputId=${inputId}`);
    await this.sendKeyCode(KEYCODE_TV_INPUT_HDMI_1 + inputIndex);
  }

  pressKey(key: TvKey): Promise<void> {
    return this.sendKeyCode(TV_KEY_CODES[key].googletv);
  }

  private sendKeyCode(keyCode: number): Promise<void> {
    this.channel.writeMessage(buildKeyMessage(keyCode));
    this.probeSilentTv();
    return Promise.resolve();
  }

  /** Keys get no reply and suppress the pings, so only a new connection shows that the TV responds. */
  private probeSilentTv(): void {
    if (performance.now() < this.nextProbeAtMs) return;
    this.postponeProbe();
    probeGoogleTv(this.context).catch(this.listener.onClose);
  }

  private postponeProbe(): void {
    this.nextProbeAtMs = performance.now() + PROBE_INTERVAL_MS;
  }

  private async handleMessagesUntilClosed(): Promise<never> {
    for (;;) await this.handleNextMessage(IDLE_TIMEOUT_MS);
  }

  private async handleNextMessage(timeoutMs: number): Promise<void> {
    const event = parseRemoteMessage(await this.channel.readMessage(timeoutMs));
    this.postponeProbe();
    switch (event.type) {
      case 'configure':
        this.features = REQUESTED_FEATURES & event.features;
        this.channel.writeMessage(buildConfigureMessage(this.features));
        break;
      case 'set_active':
        this.channel.writeMessage(buildSetActiveMessage(this.features));
        break;
      case 'ping':
        this.channel.writeMessage(buildPingResponseMessage(event.value));
        break;
      case 'readings':
        this.readings = { ...this.readings, ...event.readings };
        this.listener.onReadings(this.readings);
        break;
      case 'unsupported':
        break;
    }
  }
}

/** Each Google TV has its own certificate, so another certificate means another device. */
function verifyGoogleTv(endpoint: TvEndpoint, { certFingerprint }: Partial<TvIdentity>): void {
  if (endpoint.certFingerprint !== null && certFingerprint !== endpoint.certFingerprint) {
    throw createOtherDeviceError(endpoint);
  }
}

export async function openGoogleTvSession(
  context: TvContext,
  listener: TvSessionListener,
): Promise<TvSession> {
  const identity = await loadClientIdentity(context.platform.keychain);
  if (!identity) {
    const message = `Keychain holds no Google TV identity: ip=${context.endpoint.ip}`;
    throw new TvError('pairing_required', message);
  }
  try {
    const channel = await openGoogleTvChannel(context, REMOTE_PORT, identity);
    const certFingerprint = computeFingerprint(channel.serverPublicKey);
    verifyGoogleTv(context.endpoint, { certFingerprint });
    const session = new GoogleTvSession(channel, context, listener, { certFingerprint });
    await session.completeHandshake();
    return session;
  } catch (error) {
    // A reset without the alert stays `unreachable`: a TV that is shutting down also resets the
    // connection.
    if (hasTvErrorCode(error, 'unreachable') && UNKNOWN_CERTIFICATE_PATTERN.test(error.message)) {
      // Another Google TV at this address sends the same alert.
      verifyGoogleTv(context.endpoint, await probeGoogleTv(context));
      throw new TvError('pairing_required', error.message);
    }
    throw error;
  }
}
