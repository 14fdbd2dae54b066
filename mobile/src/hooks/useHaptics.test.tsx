import { renderHook } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { AppRuntimeContext } from './useAppRuntime';
import { useHaptics } from './useHaptics';

const runtime = { preferencesStore: createStore(() => ({ haptics: true })) };

function RuntimeProvider({ children }) {
  return <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'light', impactAsync],
  ['android', 'virtual-key', performAndroidHapticsAsync],
])('on %s a press plays the %s effect', (platformName, expectedEffect, playEffect) => {
  const { result } = renderHook(useHaptics, { wrapper: RuntimeProvider });
  jest.replaceProperty(Platform, 'OS', platformName);

  result.current();

  expect(playEffect).toHaveBeenCalledWith(expectedEffect);
});
