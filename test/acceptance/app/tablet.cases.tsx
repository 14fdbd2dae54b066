import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderPairedApp } from '../../support/app/renderApp';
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

test('presents a screen that opens from a form sheet as a modal too', async () => {
  await renderPairedApp();

  await pressButtons('Fleet', 'Add box');

  const modalScreens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSModalScreen');
  expect(modalScreens.map(({ props }) => props.stackPresentation)).toEqual([
    'transparentModal',
    'transparentModal',
  ]);
});
