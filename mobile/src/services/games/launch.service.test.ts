import '../../locales/i18n';
import { AgentError } from '../agent/agentError';
import { describeLaunchError } from './launch.service';

test.each([
  ['game', 'not_found', 'Orbit is no longer installed on the box.'],
  ['game', 'unsupported', "Steam isn't installed on the box."],
  ['game', 'no_response', 'The box stopped answering. Check the TV before you try again.'],
  ['launcher', 'not_found', "The program for Orbit isn't installed on the box."],
  ['launcher', 'command_failed', "Orbit didn't launch. Check its command, or see the agent's log."],
  ['stream', 'not_found', 'Orbit is no longer installed on that computer.'],
  ['stream', 'unsupported', 'study-pc is offline. Turn it on and open Steam there.'],
])('names the cause when a %s fails with %s', (kind, errorCode, expectedText) => {
  const target = { kind, name: 'Orbit', hostName: 'study-pc' };

  expect(describeLaunchError(new AgentError(errorCode, 'Test error'), target)).toBe(expectedText);
});
