import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { BoxVolume } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';
import { getMessageBuses } from '../systemd/messageBus';
import { createSinks, formatPwDump, type SinkName } from './audioSinks';
import { SimulatedMediaPlayer } from './simulatedMediaPlayer';

const PLAYER_BUS_NAME = 'org.mpris.MediaPlayer2.jukebox';

/** PipeWire with three outputs, of which HDMI is active. No media player runs at first. */
export class AudioSimulator {
  private readonly sinks;
  private readonly sessionBus;
  private activeSink;

  constructor(machine: SimulatedMachine) {
    this.sinks = createSinks(machine.profile);
    this.activeSink = this.sinks.hdmi;
    this.sessionBus = getMessageBuses(machine).user;
    machine.installProgram('wpctl', (args) => this.runWpctl(args));
    machine.installProgram('pw-dump', () => ({
      stdout: formatPwDump(Object.values(this.sinks), this.activeSink),
    }));
  }

  getVolume(): BoxVolume {
    const { volumePct, isMuted } = this.activeSink;
    return { volumePct, isMuted };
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

  private runWpctl(args: string[]): Partial<ProgramResult> {
    const sink = this.activeSink;
    const value = args.at(-1) ?? '';
    switch (args[0]) {
      case 'get-volume': {
        const level = (sink.volumePct / 100).toFixed(2);
        return { stdout: `Volume: ${level}${sink.isMuted ? ' [MUTED]' : ''}\n` };
      }
      case 'set-volume':
        sink.volumePct = applyVolumeArgument(sink.volumePct, value);
        return {};
      case 'set-mute':
        sink.isMuted = value === '1';
        return {};
      case 'set-default':
        return this.selectNode(value);
      default:
        return { exitCode: 1, stderr: 'Usage:\n  wpctl [OPTION…] COMMAND [COMMAND_OPTIONS]\n' };
    }
  }

  private selectNode(nodeIdText: string): Partial<ProgramResult> {
    const sink = Object.values(this.sinks).find(({ nodeId }) => String(nodeId) === nodeIdText);
    if (!sink) return { exitCode: 3, stderr: `Node '${nodeIdText}' not found\n` };
    this.activeSink = sink;
    return {};
  }
}

/** `argument` is a level, such as `45%`, or a step, such as `5%+` or `5%-`. */
function applyVolumeArgument(currentPct: number, argument: string): number {
  const amountPct = Number.parseInt(argument, 10);
  if (argument.endsWith('+')) return Math.min(100, currentPct + amountPct);
  if (argument.endsWith('-')) return Math.max(0, currentPct - amountPct);
  return amountPct;
}
