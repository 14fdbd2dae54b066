import {
  CEC_AUDIO_KEYS,
  createCallDeduplicator,
  type CecKey,
  type CecPower,
} from '@armrest/shared';
import type { CEC_COMMANDS } from '../commands/cec.commands';
import { runCheckedCommand, type CommandOptions } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import { findCecAdapter, type CecAdapter } from './cecAdapters';
import { isMessageDelivered, isSystemAudioOn, parseTvPower } from './parseCecOutput';
import { UI_COMMANDS } from './uiCommands';

const TV_ADDRESS = '0';
const AUDIO_SYSTEM_ADDRESS = '5';
// The query occupies the bus as long as a key does, so a held volume key reuses its result.
const AUDIO_ADDRESS_MAX_AGE_MS = 5000;

/** Controls the TV on the box's HDMI-CEC adapter. A command resolves to whether it was delivered. */
export class CecController {
  private readonly startOrJoinPreparation = createCallDeduplicator<'adapter', CecAdapter>();
  private audioTarget = { logicalAddress: TV_ADDRESS, readAtMs: -Infinity };

  constructor(private readonly host: LinuxHost) {}

  async readPower(): Promise<CecPower> {
    return parseTvPower(await this.runCecCtl(await this.prepareAdapter(), 'readCecTvPower'));
  }

  /**
   * A TV in standby can drop its hotplug signal. The kernel then still sends Image View On, except
   * through an adapter that tunnels CEC over DisplayPort.
   */
  async setPower(isOn: boolean, requester?: Requester): Promise<boolean> {
    const adapter = await this.prepareAdapter();
    const commandId = isOn ? 'turnOnCecTv' : 'turnOffCecTv';
    return isMessageDelivered(await this.runCecCtl(adapter, commandId, { requester }));
  }

  async announceActiveSource(requester: Requester): Promise<boolean> {
    const adapter = await this.prepareAdapter();
    const { physicalAddress } = adapter;
    if (physicalAddress === null) return false;
    const options = { values: { physicalAddress }, requester };
    return isMessageDelivered(await this.runCecCtl(adapter, 'announceCecActiveSource', options));
  }

  async pressKey(key: CecKey, requester: Requester): Promise<boolean> {
    const adapter = await this.prepareAdapter();
    const isAudioKey = CEC_AUDIO_KEYS.some((audioKey) => audioKey === key);
    const logicalAddress = isAudioKey ? await this.findAudioAddress(adapter) : TV_ADDRESS;
    const uiCommand = UI_COMMANDS[key];
    // Digits can be the TV's parental PIN.
    const secret = key.startsWith('digit') ? uiCommand : undefined;
    const options = { values: { logicalAddress, uiCommand }, requester, secret };
    return isMessageDelivered(await this.runCecCtl(adapter, 'pressCecKey', options));
  }

  private async findAudioAddress(adapter: CecAdapter): Promise<string> {
    if (performance.now() - this.audioTarget.readAtMs > AUDIO_ADDRESS_MAX_AGE_MS) {
      const output = await this.runCecCtl(adapter, 'readCecSystemAudioMode');
      const logicalAddress = isSystemAudioOn(output) ? AUDIO_SYSTEM_ADDRESS : TV_ADDRESS;
      this.audioTarget = { logicalAddress, readAtMs: performance.now() };
    }
    return this.audioTarget.logicalAddress;
  }

  /** Configuring replaces the addresses and name of the daemon that owns an adapter, such as cecd. */
  private prepareAdapter(): Promise<CecAdapter> {
    return this.startOrJoinPreparation('adapter', async () => {
      const { state, adapter } = await findCecAdapter(this.host);
      if (!adapter) {
        const errorCode = state === 'permission_denied' ? state : 'unsupported';
        throw new ApiError(errorCode, `HDMI-CEC is unavailable: adapter=${state}`);
      }
      if (!adapter.isConfigured) await this.runCecCtl(adapter, 'configureCecAdapter');
      return adapter;
    });
  }

  private runCecCtl(
    { devicePath }: CecAdapter,
    commandId: keyof typeof CEC_COMMANDS,
    options: CommandOptions = {},
  ): Promise<string> {
    const values = { ...options.values, devicePath };
    return runCheckedCommand(this.host, commandId, { ...options, values });
  }
}
