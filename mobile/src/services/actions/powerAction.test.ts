import { AgentError } from '../agent/agentError';
import { runPowerAction } from './powerAction';

const RUNNING = { lastRequest: { actionId: 'suspend', hasFailed: false, inhibitors: [] } };
const RESTARTED = { lastRequest: null };
const NO_RESPONSE = new AgentError('no_response', 'Request timed out');
const UNKNOWN_ROUTE = new AgentError('not_found', 'Unknown route');
const INHIBITOR = { name: 'Backup', reason: 'Copying saves' };
const STILL_ON = 'Box is still on: actionId=suspend';

jest.useFakeTimers();

/** Resolves to the outcome or the error message. The last of `probeResults` repeats. */
async function runWithProbes(actionId, probeResults, signal = new AbortController().signal) {
  const results = [{ outcome: 'accepted' }, ...probeResults];
  const client = {
    requestJson() {
      const result = results.length > 1 ? results.shift() : results[0];
      return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
    },
  };
  const result = runPowerAction(client, actionId, signal).catch((error) => error.message);
  await jest.runAllTimersAsync();
  return result;
}

test.each([
  ['stops responding', 'accepted', [RUNNING, NO_RESPONSE]],
  ['keeps responding', STILL_ON, [RUNNING]],
  ['misses one probe', STILL_ON, [NO_RESPONSE, RUNNING]],
  ['has only restarted its agent', STILL_ON, [RESTARTED]],
  ['runs agent 1.1.0 and stops responding', 'accepted', [UNKNOWN_ROUTE, NO_RESPONSE]],
  ['runs agent 1.1.0 and keeps responding', STILL_ON, [UNKNOWN_ROUTE]],
])('a sleep after which the box %s gives "%s"', async (_condition, expected, probeResults) => {
  expect(await runWithProbes('suspend', probeResults)).toBe(expected);
});

test('a restarted agent confirms a reboot', async () => {
  expect(await runWithProbes('reboot', [RESTARTED])).toBe('accepted');
});

test("does not treat the phone's own disconnection as a shutdown", async () => {
  const result = await runWithProbes('suspend', [NO_RESPONSE], AbortSignal.abort());

  expect(result).toBe('Shutdown was not confirmed: actionId=suspend');
});

test.each([
  ['reboot', [INHIBITOR]],
  ['suspend', []],
])('after an inhibited %s, a failed rollback has the inhibitors %j', async (actionId, expected) => {
  const requestJson = jest
    .fn()
    .mockRejectedValueOnce(new AgentError('command_failed', 'Command failed'))
    .mockResolvedValueOnce({ lastRequest: { actionId, hasFailed: true, inhibitors: [INHIBITOR] } });

  const result = runPowerAction({ requestJson }, 'roll-back-os', new AbortController().signal);

  await expect(result).rejects.toMatchObject({ inhibitors: expected });
});
