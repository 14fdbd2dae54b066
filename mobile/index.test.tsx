import './src/platform/native/testing/fakeCameraModule';
import './src/platform/native/testing/fakeNetInfoModule';
import './src/platform/native/testing/fakeQuickCryptoModule';
import './src/platform/native/testing/fakeSecureStoreModule';
import './src/platform/native/testing/fakeSqliteModule';
import './src/platform/native/testing/fakeTcpModule';
import './src/platform/native/testing/fakeUdpModule';
import './src/platform/native/testing/fakeZeroconfModule';
import { cleanup, render, screen } from '@testing-library/react-native';
import { getRandomValues } from 'expo-crypto';
import { AppRegistry } from 'react-native';

const mockRecordCryptoAtForgeLoad = jest.fn();
jest.mock('node-forge', () => {
  mockRecordCryptoAtForgeLoad(globalThis.crypto);
  return jest.requireActual('node-forge');
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Hermes has no `crypto` global.
Reflect.deleteProperty(globalThis, 'crypto');
jest.requireActual('./index');
// Mock calls are cleared after each test.
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
const cryptoAtForgeLoad = mockRecordCryptoAtForgeLoad.mock.calls.flat();

function renderRegisteredComponent() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

afterEach(cleanup);

test('installs the native random source before node-forge loads', () => {
  expect(cryptoAtForgeLoad).toEqual([{ getRandomValues }]);
});

test('boots to Welcome on the native adapters', async () => {
  renderRegisteredComponent();

  expect(await screen.findByRole('button', { name: 'Scan QR' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter PIN' })).toBeOnTheScreen();
});

test('mentions no trial in a build from source', async () => {
  renderRegisteredComponent();
  await screen.findByRole('button', { name: 'Scan QR' });

  expect(screen.queryByText(/trial|7 days/i)).not.toBeOnTheScreen();
});
