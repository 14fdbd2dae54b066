import { setImmediate } from 'node:timers/promises';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { AUDIO_UNITS, type BoxVolume } from '@armrest/shared';
import type { ProgramHandler, SimulatedMachine } from '../simulatedMachine';
import { getMessageBuses } from '../systemd/messageBus';
import type { SystemdSimulator } from '../systemd/systemdSimulator';
import { createSinks, formatPulseSinks, formatPwDump, type SinkName } from './audioSinks';
import { SimulatedMediaPlayer } from './simulatedMediaPlayer';

const PIPEWIRE_UNIT = 'user/pipewire.service';
const PLAYER_BUS_NAME = 'org.mpris.MediaPlayer2.jukebox';
const CONNECTION_FAILURES = {
  wpctl: { exitCode: 2, stderr: 'Could not connect to PipeWire\n' },
  'pw-dump': { exitCode: 255, stderr: "can't connect: Host is down\n" },
  pactl: { exitCode: 1, stderr: 'Connection failure: Connection refused\n' },
};

/** PipeWire with three outputs, of which HDMI is active. No media player runs at first. */
export class AudioSimulator {
  /** wpctl exits with 0 and changes nothing, until PipeWire restarts. */
  ignoresChanges = false;
  /** systemctl exits with 0, and PipeWire then fails. */
  failsAfterRestart = false;
  /** As on a Steam Machine: the HDMI sink passes keys to `cecDeviceVolume` and ignores wpctl. */
  hasCecVolume = false;
  readonly cecDeviceVolume = { level: 20, isMuted: false };

  private readonly sinks;
  private readonly sessionBus;
  private activeSink;
  private hasHdmiSink = true;

  constructor(
    private readonly machine: SimulatedMachine,
    private readonly systemd: SystemdSimulator,
  ) {
    this.sinks = createSinks(machine.profile);
    this.activeSink = this.sinks.hdmi;
    this.sessionBus = getMessageBuses(machine).user;
    this.installClient('wpctl', (args) => this.runWpctl(args));
    this.installClient('pactl', (args) => this.runPactl(args));
    this.installClient('pw-dump', () => ({
      stdout: formatPwDump(this.listSinks(), this.activeSink),
    }));
    machine.on('serviceRestarted', (unit) => {
      if (unit === PIPEWIRE_UNIT) this.startPipeWire();
    });
  }

  /** As a boot or a restart of the audio units does. */
  startPipeWire(): void {
    this.ignoresChanges = false;
    if (!this.hasHdmiSink) this.setActiveOutput('hdmi');
    this.hasHdmiSink = true;
    for (const unit of AUDIO_UNITS) this.systemd.setUnitState(unit, 'running');
    this.isPipeWireRunning = !this.failsAfterRestart;
  }

  get isPipeWireRunning(): boolean {
    return this.systemd.isUnitRunning(PIPEWIRE_UNIT);
  }

  set isPipeWireRunning(isRunning: boolean) {
    this.systemd.setUnitState(PIPEWIRE_UNIT, isRunning ? 'running' : 'failed');
  }

  getVolume(): BoxVolume {
    const { volumePct, isMuted } = this.activeSink;
    return { volumePct, isMuted };
  }

  /** Unlike the agent, another program can set more than 100%. */
  setVolume(volumePct: number): void {
    this.activeSink.volumePct = volumePct;
  }

  setMuted(isMuted: boolean): void {
    this.activeSink.isMuted = isMuted;
  }

  /** The output returns when PipeWire restarts. */
  removeHdmiOutput(): void {
    this.hasHdmiSink = false;
    this.setActiveOutput('analog');
  }

  /** The name that the app shows for the active output. */
  getActiveOutputName(): string {
    return this.activeSink.description;
  }

  setActiveOutput(sinkName: SinkName): void {
    this.activeSink = this.sinks[sinkName];
  }

  startMediaPlayer(): SimulatedMediaPlayer {
    const player = new SimulatedMediaPlayer();
    this.sessionBus.set(PLAYER_BUS_NAME, (methodName) => player.callMethod(methodName));
    return player;
  }

  stopMediaPlayer(): void {
    this.sessionBus.delete(PLAYER_BUS_NAME);
  }

  private listSinks() {
    return Object.values(this.sinks).filter((sink) => this.hasHdmiSink || sink !== this.sinks.hdmi);
  }

  private installClient(program: keyof typeof CONNECTION_FAILURES, handler: ProgramHandler): void {
    this.machine.installProgram(program, (args) =>
      this.isPipeWireRunning ? handler(args) : CONNECTION_FAILURES[program],
    );
  }

  private runPactl([command, recipient, message]: string[]): Partial<ProgramResult> {
    const cecSink = this.hasCecVolume ? this.sinks.hdmi : null;
    if (command === 'list') return { stdout: formatPulseSinks(this.listSinks(), cecSink) };
    if (command === 'get-default-sink') return { stdout: `${this.activeSink.nodeName}\n` };
    if (!cecSink || recipient !== `/sink/${cecSink.nodeName}/volume-control`) {
      return { exitCode: 1, stderr: 'Send message failed: No such entity\n' };
    }
    if (message === 'volume-up') this.cecDeviceVolume.level++;
    if (message === 'volume-down') this.cecDeviceVolume.level--;
    if (message === 'mute-toggle') this.cecDeviceVolume.isMuted = !this.cecDeviceVolume.isMuted;
    return { stdout: 'true\n' };
  }

  private async runWpctl(args: string[]): Promise<Partial<ProgramResult>> {
    const sink = this.activeSink;
    const isWritable = !(this.hasCecVolume && sink === this.sinks.hdmi);
    const value = args.at(-1) ?? '';
    if (this.ignoresChanges && args[0] !== 'get-volume') return {};
    switch (args[0]) {
      case 'get-volume': {
        const level = (sink.volumePct / 100).toFixed(2);
        return { stdout: `Volume: ${level}${sink.isMuted ? ' [MUTED]' : ''}\n` };
      }
      case 'set-volume': {
        const volumePct = Math.min(applyVolumeArgument(sink.volumePct, value), parseLimitPct(args));
        // wpctl reads and writes in separate round trips, so another wpctl can run between them.
        await setImmediate();
        if (isWritable) sink.volumePct = volumePct;
        return {};
      }
      case 'set-mute':
        if (isWritable) sink.isMuted = value === '1';
        return {};
      case 'set-default':
        return this.selectNode(value);
      default:
        return { exitCode: 1, stderr: 'Usage:\n  wpctl [OPTION…] COMMAND [COMMAND_OPTIONS]\n' };
    }
  }

  private selectNode(nodeIdText: string): Partial<ProgramResult> {
    const sink = this.listSinks().find(({ nodeId }) => String(nodeId) === nodeIdText);
    if (!sink) return { exitCode: 3, stderr: `Node '${nodeIdText}' not found\n` };
    this.activeSink = sink;
    return {};
  }
}

/** `argument` is a level, such as `45%`, or a step, such as `5%+` or `5%-`. */
function applyVolumeArgument(currentPct: number, argument: string): number {
  const amountPct = Number.parseInt(argument, 10);
  if (argument.endsWith('+')) return currentPct + amountPct;
  if (argument.endsWith('-')) return Math.max(0, currentPct - amountPct);
  return amountPct;
}

function parseLimitPct(args: string[]): number {
  const limit = args.find((arg) => arg.startsWith('--limit='))?.replace('--limit=', '');
  return limit === undefined ? Infinity : Math.round(Number(limit) * 100);
}
