import '@armrest/mobile/src/locales/i18n';
import { startSteamCrashLoop } from '@armrest/dev/simulatedBox/systemd/steamCrashLoop';
import {
  DISPLAY_MANAGER_UNIT,
  GAME_MODE_UNIT,
} from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { fetchActions, runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchDisplayStatus } from '@armrest/mobile/src/services/agent/api/display.api';
import { evaluateChecks } from '@armrest/mobile/src/services/diagnosis/checks';
import { chooseFix } from '@armrest/mobile/src/services/diagnosis/fixes';
import { getVerdict } from '@armrest/mobile/src/services/diagnosis/verdict';
import { t } from 'i18next';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { installVirtualClock } from '../../support/virtualClock';

const LINKED_TV = { kind: 'webos', linkedInputId: 'HDMI_2' };
const TV_SHOWING_BOX = {
  connection: 'connected',
  accessError: null,
  power: 'on',
  inputs: [],
  currentInputId: 'HDMI_2',
  isInputKnown: true,
};

async function fetchVerdict(client, tv = LINKED_TV) {
  const box = { status: 'online', display: await fetchDisplayStatus(client) };
  const results = evaluateChecks({ hasNetworkAccess: true, box, tv, tvState: TV_SHOWING_BOX });
  return getVerdict(results, false);
}

function createUnitFault(unit, condition) {
  return ({ systemd }) => systemd.setUnitState(unit, condition);
}

beforeEach(installVirtualClock);

test.each([
  ["The box isn't sending a picture", ({ hardware }) => hardware.setConnectorDisabled(true)],
  ['The display manager has stopped', createUnitFault(DISPLAY_MANAGER_UNIT, 'failed')],
  ['The display manager keeps crashing', createUnitFault(DISPLAY_MANAGER_UNIT, 'crash-looping')],
  ['Game Mode has crashed', createUnitFault(GAME_MODE_UNIT, 'failed')],
  ['Steam keeps crashing', startSteamCrashLoop],
  ["Steam isn't running", ({ steam }) => steam.stopSteam()],
  ['Nothing is running on screen', ({ systemd }) => systemd.setSession('unknown')],
])('finds "%s", and every check passes after the offered restart', async (title, injectFault) => {
  const { client, simulatedBox } = await startPairedClient();
  injectFault(simulatedBox);
  const { cause } = await fetchVerdict(client);
  const { action } = chooseFix(cause, { actions: await fetchActions(client), recentActions: [] });
  expect(t(`diagnosis.causes.${cause}.title`)).toBe(title);
  expect(action.id).toBe('restart-display-session');

  await runAction(client, action.id);

  expect(await fetchVerdict(client)).toEqual({ status: 'passed' });
});

test.each([
  ['no TV is linked', null, 2],
  ['no input is chosen', { ...LINKED_TV, linkedInputId: null }, 1],
])('does not report success when %s', async (_condition, tv, unknownCount) => {
  const { client } = await startPairedClient();

  expect(await fetchVerdict(client, tv)).toEqual({ status: 'incomplete', unknownCount });
});
