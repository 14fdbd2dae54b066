import { createAgentContext } from '@armrest/agent/src/agentContext';
import { PlayerRegistry } from '@armrest/agent/src/input/playerRegistry';
import { createTestHost } from '@armrest/agent/src/testing/createTestHost';
import { BAZZITE_PC } from '@armrest/dev/simulatedBox/boxProfiles';
import { InputSimulator } from '@armrest/dev/simulatedBox/input/inputSimulator';
import { SimulatedMachine } from '@armrest/dev/simulatedBox/simulatedMachine';
import { SystemdSimulator } from '@armrest/dev/simulatedBox/systemd/systemdSimulator';
import { waitForDelay } from '@armrest/shared';

export const DEVICE_CREATION_MS = 500;

/** The input side of a simulated box, without sockets, for tests with fake timers. */
export function createInMemoryBox() {
  const machine = new SimulatedMachine(BAZZITE_PC);
  const systemd = new SystemdSimulator(machine);
  const input = new InputSimulator(machine);
  const host = createTestHost(
    {},
    {
      rootDirectory: machine.rootDirectory,
      configDirectory: `${machine.profile.homeDirectory}/.config`,
      runProgram: (request) => machine.runProgram(request),
      loadKeymap: input.loadKeymap,
      createInputDevice: async (descriptor) => {
        const device = await input.createInputDevice(descriptor);
        await waitForDelay(DEVICE_CREATION_MS);
        return device;
      },
    },
  );
  return {
    machine,
    systemd,
    input,
    createRegistry: () => new PlayerRegistry(createAgentContext(host)),
  };
}
