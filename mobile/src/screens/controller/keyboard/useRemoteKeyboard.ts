import { useStore } from 'zustand';
import { useActiveBox, useAgentClient } from '../../../hooks/useActiveBox';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { useChannelStatus } from '../../../hooks/useInputChannel';
import { hasFullKeyboard } from '../../../services/input/channelStatus';
import type { KeyboardDraft } from '../../../services/input/keyboard/keyboardDraft';
import type { RemoteKeyboard } from '../../../services/input/keyboard/remoteKeyboard';

export function useRemoteKeyboard(): RemoteKeyboard {
  return useAppRuntime().inputChannels.getKeyboard(useActiveBox().id, useAgentClient());
}

export function useKeyboardDraft<T>(selector: (draft: KeyboardDraft) => T): T {
  return useStore(useRemoteKeyboard().draftStore, selector);
}

/** Which keys the active box accepts now: `none` while it is disconnected, `basic` on an old agent. */
export function useAvailableKeys(): 'none' | 'basic' | 'all' {
  return useChannelStatus((status) => {
    if (status.state !== 'connected') return 'none';
    return hasFullKeyboard(status) ? 'all' : 'basic';
  });
}
