import type { DisplayStatus } from '@armrest/shared';
import { canSelectInput, checkLinkedInput } from '../tv/linkedInput';
import { canControlTv, getInputLabel, needsUserAction } from '../tv/tvStatus';
import type { CheckResult, CheckResults, Readings } from './diagnosis.types';
import { checkConnectors, checkDisk, checkSession, checkSteam, UNREADABLE } from './displayChecks';

const RUNNING: CheckResult = { status: 'running' };
const OFFLINE: CheckResult = { status: 'unknown', reason: 'offline' };

export function evaluateChecks(readings: Readings): CheckResults {
  return {
    box: checkBox(readings),
    tvPower: checkTvPower(readings),
    tvInput: checkTvInput(readings),
    connector: checkDisplay(readings, checkConnectors),
    session: checkDisplay(readings, checkSession),
    steam: checkDisplay(readings, checkSteam),
    disk: checkDisplay(readings, checkDisk),
  };
}

export function checkBox({ hasNetworkAccess, box }: Readings<unknown>): CheckResult {
  if (!hasNetworkAccess) return OFFLINE;
  switch (box.status) {
    case 'pending':
      return RUNNING;
    case 'revoked':
      return { status: 'unknown', reason: 'revoked' };
    case 'unreachable':
      return {
        status: 'failed',
        cause: 'box_unreachable',
        values: { context: box.shutdownStatus },
      };
    case 'online':
      return { status: 'passed', values: { latencyMs: box.latencyMs } };
  }
}

function checkDisplay(
  readings: Readings,
  checkStatus: (display: DisplayStatus) => CheckResult,
): CheckResult {
  return checkBoxDetails(readings, ({ display }) => (display ? checkStatus(display) : UNREADABLE));
}

/** Runs `checkDetails` once the box has responded. */
export function checkBoxDetails<Details>(
  readings: Readings<Details>,
  checkDetails: (details: Details) => CheckResult,
): CheckResult {
  const { hasNetworkAccess, box } = readings;
  if (hasNetworkAccess && box.status === 'online') return checkDetails(box);
  const boxResult = checkBox(readings);
  return boxResult.status === 'failed'
    ? { status: 'unknown', reason: 'box_unreachable' }
    : boxResult;
}

/** The result of each TV check while the TV cannot be queried, else null. */
export function checkTvAccess({
  hasNetworkAccess,
  box,
  tv,
  tvState,
}: Readings<unknown>): CheckResult | null {
  const { connection } = tvState;
  if (!tv) return { status: 'unknown', reason: 'no_tv' };
  if (!hasNetworkAccess) return OFFLINE;
  if (tv.kind === 'cec' && box.status === 'unreachable') {
    return { status: 'unknown', reason: 'box_unreachable' };
  }
  if (tv.kind === 'cec' && box.status === 'revoked')
    return { status: 'unknown', reason: 'revoked' };
  if (connection === 'pairing_required') return { status: 'unknown', reason: 'tv_unpaired' };
  if (needsUserAction(tvState)) return { status: 'unknown', reason: 'tv_inaccessible' };
  return connection === 'closed' || connection === 'connecting' ? RUNNING : null;
}

function checkTvPower(readings: Readings): CheckResult {
  const { connection, power, isScreenOff } = readings.tvState;
  const accessResult = checkTvAccess(readings);
  if (accessResult) return accessResult;
  if (connection !== 'connected') return { status: 'failed', cause: 'tv_unreachable' };
  if (isScreenOff) return { status: 'failed', cause: 'tv_screen_off' };
  if (power === 'unknown') return { status: 'unknown', reason: 'not_reported' };
  return power === 'on' ? { status: 'passed' } : { status: 'failed', cause: 'tv_off' };
}

function checkTvInput(readings: Readings): CheckResult {
  const { tv, tvState } = readings;
  const accessResult = checkTvAccess(readings);
  if (accessResult) return accessResult;
  if (tv && !canSelectInput(tv)) return { status: 'unknown', reason: 'no_input_selection' };
  if (!tv?.linkedInputId) return { status: 'unknown', reason: 'no_linked_input' };
  if (!canControlTv(tvState)) return { status: 'unknown', reason: 'tv_not_on' };

  const { inputs, currentInputId } = tvState;
  const linkedInput = getInputLabel(inputs, tv.linkedInputId);
  switch (checkLinkedInput(tv, tvState)) {
    case 'unknown':
      return { status: 'unknown', reason: 'not_reported' };
    case 'showing':
      return { status: 'passed', values: { linkedInput } };
    case 'not_showing': {
      const values =
        currentInputId === null
          ? { linkedInput, context: 'app' }
          : { linkedInput, currentInput: getInputLabel(inputs, currentInputId) };
      return { status: 'failed', cause: 'wrong_input', values };
    }
  }
}
