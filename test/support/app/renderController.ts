import { renderPairedApp } from './renderApp';
import { waitForController } from './touches';

type RenderOptions = Parameters<typeof renderPairedApp>[0];

/** Renders the Controller tab with a connected channel. */
export async function renderController(options?: RenderOptions) {
  const app = await renderPairedApp({ ...options, initialTab: 'Controller' });
  await waitForController();
  return { ...app, input: app.simulatedBox.input };
}
