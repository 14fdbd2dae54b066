import { CPU_SENSOR_DIRECTORY } from '@armrest/dev/simulatedBox/hardware/hardwareFiles';
import { SHORTCUT_GAME } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { act, screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab } from '../../support/app/userActions';

const OTHER_TABS = ['Actions', 'Games', 'Controller', 'Remote', 'Logs'];
const SAMPLED_POLL_COUNT = 5;

/** Fails unless the poll stores a new reading, because a poll that does nothing renders nothing. */
async function pollActiveBox({ getRuntime }): Promise<void> {
  const { pollBox, boxesStore, telemetryStore } = await getRuntime();
  const { activeBoxId } = boxesStore.getState();
  const getLatestSample = () => telemetryStore.getState().liveStates[activeBoxId].history.at(-1);
  const previousSample = getLatestSample();

  await pollBox(activeBoxId);

  expect(getLatestSample()).not.toBe(previousSample);
}

/**
 * Names the topmost components that `operation` renders. A render gives a component's children new
 * props objects, so those are the components that kept their own props while a child did not.
 */
async function listRenderedComponents(operation: () => Promise<void>): Promise<string[]> {
  const listInstances = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listInstances().map((instance) => [instance, instance.props]));
  await act(operation);
  const hasNewProps = (instance) => previousProps.get(instance) !== instance.props;
  const names = listInstances()
    .filter((instance) => hasNewProps(instance) && !hasNewProps(instance.parent))
    .map(({ parent }) => parent.type.name);
  return [...new Set(names)];
}

/** Keeps what each of several polls renders, since another response can arrive during one. */
async function listComponentsRenderedByPolls(app): Promise<string[]> {
  const samples: string[][] = [];
  while (samples.length < SAMPLED_POLL_COUNT) {
    app.simulatedBox.hardware.advanceReadings();
    samples.push(await listRenderedComponents(() => pollActiveBox(app)));
  }
  return (
    samples
      .reduce((common, names) => common.filter((name) => names.includes(name)))
      // It shows the latency, which can be equal in two polls.
      .filter((name) => name !== 'ConnectionSummary')
  );
}

function renderWithRunningGame() {
  return renderPairedApp({ prepareHome: (home) => home.pc.steam.startGame(SHORTCUT_GAME.appId) });
}

test('a poll renders only the readings of the Dashboard', async () => {
  const app = await renderWithRunningGame();
  await screen.findByText(SHORTCUT_GAME.name);

  expect(await listComponentsRenderedByPolls(app)).toEqual(['ReadingGrid']);
});

test.each(OTHER_TABS)('a poll renders nothing on the %s tab', async (tabName) => {
  const app = await renderWithRunningGame();
  await openTab(tabName);

  expect(await listComponentsRenderedByPolls(app)).toEqual([]);
});

test("a poll renders only the box's activity in Fleet", async () => {
  const app = await renderWithRunningGame();
  await app.user.press(screen.getByRole('button', { name: 'Fleet' }));

  expect(await listComponentsRenderedByPolls(app)).toEqual(['BoxActivity']);
});

test('the Dashboard shows the readings that arrived while it was hidden', async () => {
  const app = await renderPairedApp();
  await openTab('Actions');
  app.simulatedBox.machine.writeFile(`${CPU_SENSOR_DIRECTORY}/temp1_input`, '91000');
  // The first call can join a poll that has already read the sensor.
  await act(() => pollActiveBox(app));
  await act(() => pollActiveBox(app));

  await openTab('Dashboard');

  expect(screen.getByText(/^91/)).toBeOnTheScreen();
});
