import { AGENT_UNIT } from '@armrest/shared';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderLogs } from '../../support/app/renderLogs';
import { pressButtons } from '../../support/app/userActions';

const PHONE_SIZE = Dimensions.get('screen');
const TABLET_SIZE = { ...PHONE_SIZE, width: 834, height: 1194 };

beforeEach(() => Dimensions.set({ screen: TABLET_SIZE, window: TABLET_SIZE }));
afterEach(() => Dimensions.set({ screen: PHONE_SIZE, window: PHONE_SIZE }));

test('keeps typed text when Split View makes the window too narrow for a form sheet', async () => {
  const { user } = await renderPairedApp({ initialScreen: 'LauncherEditor' });
  await user.paste(await screen.findByLabelText('Command'), 'retroarch');

  act(() => Dimensions.set({ screen: TABLET_SIZE, window: { ...TABLET_SIZE, width: 375 } }));

  expect(screen.getByLabelText('Command')).toHaveDisplayValue('retroarch');
});

test("keeps a log's filter when the window becomes too narrow for the sidebar", async () => {
  const { user } = await renderLogs([AGENT_UNIT]);
  await user.paste(await screen.findByPlaceholderText(/^Filter/), 'encoder');

  act(() => Dimensions.set({ screen: TABLET_SIZE, window: { ...TABLET_SIZE, width: 375 } }));

  expect(screen.getByPlaceholderText(/^Filter/)).toHaveDisplayValue('encoder');
});

test('presents a screen that opens from a form sheet as a modal too', async () => {
  await renderPairedApp();

  await pressButtons('Fleet', 'Add box');

  const modalScreens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSModalScreen');
  expect(modalScreens.map(({ props }) => props.stackPresentation)).toEqual([
    'transparentModal',
    'transparentModal',
  ]);
});

test('omits the banner of the tab behind a form sheet', async () => {
  const { home } = await renderPairedApp();
  await pressButtons('Fleet');

  act(() => home.conditions.setState({ isOffline: true }));

  expect(
    await screen.findAllByText('Connect to your home network', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('lists a launcher once in a search', async () => {
  const { user } = await renderPairedApp({ initialTab: 'Games' });
  await screen.findByText('Moonlight');

  await user.paste(screen.getByPlaceholderText('Search games and launchers'), 'moonlight');

  expect(await screen.findAllByText('Moonlight')).toHaveLength(1);
});
