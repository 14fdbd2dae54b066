import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';

export interface BusReply {
  type: string;
  data: unknown[];
}

export interface BusCall {
  objectPath: string;
  /** The method's arguments, or the property's new value. */
  values: string[];
}

/** Handles a method call or a property write; null is a reply without a return value. */
type BusService = (memberName: string, call: BusCall) => BusReply | Error | null;

/** The services of each D-Bus instance, by bus name. */
type MessageBuses = Record<'system' | 'user', Map<string, BusService>>;

const busesByMachine = new WeakMap<SimulatedMachine, MessageBuses>();

/** Returns the buses that the simulators of `machine` share. The first call installs `busctl`. */
export function getMessageBuses(machine: SimulatedMachine): MessageBuses {
  const existingBuses = busesByMachine.get(machine);
  if (existingBuses) return existingBuses;

  const buses: MessageBuses = { system: new Map(), user: new Map() };
  busesByMachine.set(machine, buses);
  buses.user.set('org.freedesktop.DBus', () => ({ type: 'as', data: [[...buses.user.keys()]] }));
  machine.installProgram('busctl', (args) => runBusctl(buses, args));
  return buses;
}

function runBusctl(buses: MessageBuses, args: string[]): Partial<ProgramResult> {
  const [, busName = '', objectPath = '', , memberName = '', , ...values] = args.filter(
    (arg) => !arg.startsWith('--'),
  );
  const service = buses[args.includes('--user') ? 'user' : 'system'].get(busName);
  if (!service) return { exitCode: 1, stderr: 'Call failed: The name is not activatable\n' };

  const reply = service(memberName, { objectPath, values });
  if (reply instanceof Error) return { exitCode: 1, stderr: `Call failed: ${reply.message}\n` };
  return reply ? { stdout: `${JSON.stringify(reply)}\n` } : {};
}
