import type { BluetoothPad, BluetoothState } from '@armrest/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/agent/agentError';
import {
  sendPadCommand,
  sendScanCommand,
  type PadCommand,
} from '../../services/agent/api/controllers.api';
import { describeError } from '../../services/agent/describeError';

/** Returns a function that writes the `state` of a command's response to the query cache. */
function useApplyBluetoothState() {
  const queryClient = useQueryClient();
  const boxId = useActiveBox().id;
  return async (state: BluetoothState) => {
    // A poll that started before the command would restore the old state.
    await queryClient.cancelQueries({ queryKey: [boxId, 'bluetooth'] });
    queryClient.setQueryData([boxId, 'bluetooth'], state);
    await queryClient.invalidateQueries({ queryKey: [boxId, 'controllers'] });
  };
}

/** A failure is also shown as a toast, unless the caller currently displays `errorMessage`. */
export function usePadCommand(command: PadCommand, { isErrorVisible = false } = {}) {
  const client = useAgentClient();
  const applyState = useApplyBluetoothState();
  const { showToast } = useToast();
  const describePadFailure = (error: Error, { name }: BluetoothPad) =>
    describeFailure(error, t(`controllers.${command}.failed`, { name }));

  const mutation = useMutation({
    mutationFn: ({ address }: BluetoothPad) => sendPadCommand(client, address, command),
    async onSuccess(state, { name }) {
      await applyState(state);
      showToast('success', t(`controllers.${command}.succeeded`, { name }));
    },
    onError(error, pad) {
      if (!isErrorVisible) showToast('error', describePadFailure(error, pad));
    },
  });
  return {
    ...mutation,
    errorMessage: mutation.isError ? describePadFailure(mutation.error, mutation.variables) : null,
  };
}

/** Starts a scan on mount and stops it on unmount. The agent also ends it after a minute. */
export function useBluetoothScan() {
  const client = useAgentClient();
  const { mutate, isPending, isIdle, error } = useMutation({
    mutationFn: (command: 'start' | 'stop') => sendScanCommand(client, command),
    onSuccess: useApplyBluetoothState(),
    // The mutations of one scope run in order, so a stop cannot overtake its start.
    scope: { id: 'bluetoothScan' },
  });

  useEffect(() => {
    mutate('start');
    return () => mutate('stop');
  }, [mutate]);

  return {
    isStarting: isIdle || isPending,
    errorMessage: error && describeFailure(error, t('controllers.scan.failed')),
    restartScan: () => mutate('start'),
  };
}

function describeFailure(error: unknown, commandFailedMessage: string): string {
  return hasErrorCode(error, 'command_failed') ? commandFailedMessage : describeError(error);
}
