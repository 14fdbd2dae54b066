import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { pairClient } from '../../support/agent/pairClient';
import { startPairedClient } from '../../support/agent/startPairedClient';

test.each([0, 0.5, 1])(
  'an agent that is killed after %d of a state write keeps its phones, and pairs another',
  async (writtenFraction) => {
    const { network, simulatedBox, client } = await startPairedClient();
    const { machine, profile } = simulatedBox;
    await simulatedBox.stopAgent();

    const writer = fork(join(__dirname, 'killDuringStateWrite.ts'), [String(writtenFraction)], {
      execArgv: ['--import', 'tsx'],
      env: { XDG_CONFIG_HOME: machine.resolvePath(`${profile.homeDirectory}/.config`) },
    });
    expect(await once(writer, 'exit')).toEqual([null, 'SIGKILL']);
    await simulatedBox.startAgent();
    await pairClient(network, await simulatedBox.openPairing());

    expect(await fetchAgentInfo(client)).toMatchObject({ hostname: profile.hostname });
    expect(simulatedBox.agent.listDevices()).toHaveLength(2);
  },
);
