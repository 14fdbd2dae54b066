import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';

test('keeps the row of a hung disk', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setMountHung(true) });

  expect(await screen.findByText('Not answering')).toBeOnTheScreen();
  expect(screen.getByText('games')).toBeOnTheScreen();
});

test('keeps the tile of a GPU that cannot be read', async () => {
  await renderPairedApp({ prepareHome: ({ pc }) => pc.hardware.setGpuDriver('outdated-nvidia') });

  expect(await screen.findByText('No reading')).toBeOnTheScreen();
  expect(screen.getByText('GPU')).toBeOnTheScreen();
});
