import { buildInstallCommand } from './agentCommands';

test('downloads the agent from the configured address', () => {
  expect(buildInstallCommand('https://downloads.example/armrest-agent.gz')).toBe(
    'curl -fL https://downloads.example/armrest-agent.gz | gunzip > armrest-agent && chmod +x armrest-agent && ./armrest-agent setup',
  );
});

test('escapes shell syntax in the address', () => {
  expect(buildInstallCommand('https://downloads.example/get?a&b')).toContain(
    'get\\?a\\&b | gunzip',
  );
});

test.each([undefined, ''])('starts at chmod when the address is %j', (downloadUrl) => {
  expect(buildInstallCommand(downloadUrl)).toBe('chmod +x armrest-agent && ./armrest-agent setup');
});
