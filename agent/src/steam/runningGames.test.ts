import fc from 'fast-check';
import { createAgentContext } from '../agentContext';
import { createTestHost } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { buildReaperProcess } from '../testing/steamFixtures';
import { listRunningGames } from './runningGames';

test("reads any app id from the reaper's command line, whichever arguments the game has", () => {
  const appIds = fc.integer({ min: 1, max: 2 ** 32 - 1 });
  const argument = fc.oneof(fc.constantFrom('--', 'AppId=7', 'Install=1'), fc.string());
  const property = fc.property(appIds, fc.array(argument), (appId, gameArguments) => {
    const reaper = buildReaperProcess(50, appId);
    const files = buildProcessFiles({ ...reaper, argv: [...reaper.argv, ...gameArguments] });
    const { processScanner } = createAgentContext(createTestHost(files));

    expect(listRunningGames(processScanner)).toMatchObject([{ appId }]);
  });

  fc.assert(property, { seed: 1 });
});
