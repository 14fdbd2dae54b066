import { listGuideSteps } from './setupGuideSteps';

const DOWNLOAD_URL = 'https://example.com/armrest-agent.gz';

test.each([
  ['steamos', DOWNLOAD_URL, ['desktop', 'konsole', 'password', 'install', 'pair']],
  ['bazzite', DOWNLOAD_URL, ['desktop', 'terminal', 'install', 'pair']],
  ['other', undefined, ['otherTerminal', 'build', 'copy', 'install', 'pair']],
] as const)('lists the steps for %s with downloadUrl=%s', (system, downloadUrl, expectedIds) => {
  expect(listGuideSteps(system, downloadUrl).map(({ id }) => id)).toEqual(expectedIds);
});
