import { screen } from '@testing-library/react-native';
import { renderPairedApp } from './renderApp';
import { waitForController } from './touches';

type RenderOptions = Parameters<typeof renderPairedApp>[0];

/** Renders the Controller tab with a connected channel. */
export async function renderController(options?: RenderOptions) {
  const app = await renderPairedApp({ ...options, initialTab: 'Controller' });
  await waitForController();
  return {
    ...app,
    input: app.simulatedBox.input,
    pressButton: async (name: string) =>
      app.user.press(await screen.findByRole('button', { name })),
    pressTab: async (name: string) => app.user.press(await screen.findByRole('tab', { name })),
  };
}
