import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';

export interface BusReply {
  type: string;
  data: unknown[];
}

/** Answers a method call; null is the reply of a method without a return value. */
type BusService = (methodName: string) => BusReply | null;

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
  const [, busName = '', , , methodName = ''] = args.filter((arg) => !arg.startsWith('--'));
  const service = buses[args.includes('--user') ? 'user' : 'system'].get(busName);
  if (!service) return { exitCode: 1, stderr: 'Call failed: The name is not activatable\n' };

  const reply = service(methodName);
  return reply ? { stdout: `${JSON.stringify(reply)}\n` } : {};
}
