import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { pollAfterChange } from '../runtime/boxPoller';
import { getChannelFault, type ChannelStatus } from '../services/input/channelStatus';
import type { InputChannel } from '../services/input/inputChannel';
import { useActiveBox } from './useActiveBox';
import { useAppRuntime } from './useAppRuntime';
import { useBoxStatus, useIsBoxAvailable } from './useBoxStatus';
import { useGuestStore } from './useGuestSession';
import { useCanConnect } from './usePhoneMonitor';
import { useBoxesStore } from './useStores';

/** A guest has no active box, so its channel goes to the box of its pass. */
function useActiveChannel(): InputChannel {
  const { inputChannels } = useAppRuntime();
  const guestClient = useGuestStore((state) => state.session?.client);
  const boxClient = useBoxesStore((state) => state.agentClients[state.activeBoxId ?? '']);
  const client = guestClient ?? boxClient;
  if (!client) throw new Error('Input channel needs a guest pass or a box: activeBoxId=null');
  return inputChannels.getChannel(client);
}

/**
 * The active box's channel, open while the calling screen is focused and the phone can connect.
 * Every input is released on blur, unmount, box switch and backgrounding.
 */
export function useInputChannel(): InputChannel {
  const { inputChannels } = useAppRuntime();
  const channel = useActiveChannel();
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();
  const activeBoxId = useBoxesStore((state) => state.activeBoxId);
  const isBoxOnline = useBoxStatus(activeBoxId ?? '') === 'online';

  useEffect(() => {
    if (isFocused && canConnect) return inputChannels.retainChannel(channel);
  }, [canConnect, channel, inputChannels, isFocused]);

  // Otherwise a box that has just woken would be shown as not responding until the next retry.
  useLayoutEffect(() => {
    if (isBoxOnline) channel.skipReconnectDelay();
  }, [channel, isBoxOnline]);

  return channel;
}

/** Keeps the phone's pad plugged into the box while `isNeeded` is true and the screen is focused. */
export function usePadLease(channel: InputChannel, isNeeded: boolean): void {
  const { inputChannels } = useAppRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isNeeded) return inputChannels.retainPad(channel);
  }, [channel, inputChannels, isFocused, isNeeded]);
}

/** Selects from the status of the active box's channel, without opening it. */
export function useChannelStatus<T>(selector: (status: ChannelStatus) => T): T {
  return useStore(useActiveChannel().statusStore, selector);
}

/** Whether `BoxStatusBanner` or `InputChannelNotice` has a cause to state for the active box. */
export function useHasConnectionNotice(): boolean {
  const isBoxAvailable = useIsBoxAvailable();
  return useChannelStatus(getChannelFault) !== null || !isBoxAvailable;
}

/** Closes the box's sockets, resolves its address again, recreates the devices and polls it. */
export function useDeepReset() {
  const { pollBox } = useAppRuntime();
  const boxId = useActiveBox().id;
  const channel = useActiveChannel();
  return useMutation({
    async mutationFn() {
      channel.performDeepReset();
      await pollAfterChange(pollBox, boxId);
    },
  });
}
