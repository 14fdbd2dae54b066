import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

const EVENT_NAME = 'testAppStateChanged';

/** React Native's own mock of `AppState` never calls a listener. */
export function installAppStateMock(): void {
  AppState.addEventListener = (eventType, listener) =>
    DeviceEventEmitter.addListener(`${EVENT_NAME}.${eventType}`, listener);
}

export function setAppState(appState: AppStateStatus): void {
  act(() => DeviceEventEmitter.emit(`${EVENT_NAME}.change`, appState));
}
