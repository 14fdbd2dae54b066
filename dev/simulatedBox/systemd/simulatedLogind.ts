import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { Inhibitor } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';
import { getMessageBuses, type BusReply } from './messageBus';

type PowerVerb = 'reboot' | 'poweroff' | 'suspend';

const DELAY_LOCK = ['sleep', 'NetworkManager', 'Networks must be turned off', 'delay', 0, 712];

/** logind's power methods and inhibitor locks. */
export class SimulatedLogind {
  isPolkitDenied = false;
  /** Holds a block lock on sleep and shutdown. */
  inhibitor: Inhibitor | null = null;
  /** What happens to a request that `CanSuspend` and its siblings have permitted. */
  powerFault: 'none' | 'command_fails' | 'no_effect' = 'none';

  constructor(private readonly machine: SimulatedMachine) {
    getMessageBuses(machine).system.set('org.freedesktop.login1', (methodName) =>
      this.callMethod(methodName),
    );
  }

  requestPower(verb: PowerVerb): Partial<ProgramResult> {
    if (this.inhibitor) {
      return { exitCode: 1, stderr: 'Operation denied due to active block inhibitor\n' };
    }
    if (this.powerFault === 'command_fails') {
      return { exitCode: 1, stderr: "There's already a shutdown or sleep operation in progress\n" };
    }
    if (this.powerFault === 'none') this.machine.emit('powerRequested', verb);
    return {};
  }

  private callMethod(methodName: string): BusReply {
    const { inhibitor } = this;
    if (methodName === 'ListInhibitors') {
      const blockLocks = inhibitor
        ? [['shutdown:sleep', inhibitor.name, inhibitor.reason, 'block', 1000, 4200]]
        : [];
      return { type: 'a(ssssuu)', data: [[DELAY_LOCK, ...blockLocks]] };
    }
    if (this.isPolkitDenied) return { type: 's', data: ['challenge'] };
    return { type: 's', data: [inhibitor ? 'inhibited' : 'yes'] };
  }
}
