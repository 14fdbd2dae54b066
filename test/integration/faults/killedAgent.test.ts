import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { revokePairing } from '@armrest/mobile/src/services/agent/api/phones.api';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { pairClient } from '../../support/agent/pairClient';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { registerCleanup } from '../../support/cleanup';

/** Kills an agent while it saves the phone's request to unpair, then starts the agent again. */
async function restartAfterKill(writtenFraction: number) {
  const { network, simulatedBox, client } = await startPairedClient();
  const { machine, profile } = simulatedBox;
  const configDirectory = `${profile.homeDirectory}/.config`;
  await simulatedBox.stopAgent();

  const agentProcess = fork(
    join(__dirname, 'killDuringStateWrite.ts'),
    [machine.rootDirectory, String(writtenFraction)],
    {
      execArgv: ['--import', 'tsx'],
      env: { XDG_CONFIG_HOME: configDirectory, XDG_RUNTIME_DIR: machine.runtimeDirectory },
    },
  );
  registerCleanup(() => agentProcess.kill());
  const exit = once(agentProcess, 'exit');
  const [port] = await once(agentProcess, 'message');
  network.registerTcpPort(simulatedBox.ip, DEFAULT_AGENT_PORT, port);

  await expect(revokePairing(client)).rejects.toMatchObject({ errorCode: 'no_response' });
  expect(await exit).toEqual([null, 'SIGKILL']);
  await simulatedBox.startAgent();
  const stateDirectory = machine.resolvePath(`${configDirectory}/armrest`);
  return { network, simulatedBox, client, stateDirectory };
}

test.each([0, 0.5, 1])(
  'an agent that is killed mid-request, after %d of a state write, keeps its phone and pairs another',
  async (writtenFraction) => {
    const { network, simulatedBox, client } = await restartAfterKill(writtenFraction);

    await pairClient(network, await simulatedBox.openPairing());

    expect(await fetchAgentInfo(client)).toMatchObject({ hostname: simulatedBox.profile.hostname });
    expect(simulatedBox.agent.listDevices()).toHaveLength(2);
  },
);

test('a restart removes the copy of the private key that a killed agent left', async () => {
  const { stateDirectory } = await restartAfterKill(1);

  const stateFileNames = readdirSync(stateDirectory).filter((name) => name.startsWith('state.'));
  expect(stateFileNames).toEqual(['state.json']);
});
