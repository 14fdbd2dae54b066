import {
  BLUETOOTH_REQUEST_TIMEOUT_MS,
  bluetoothStateSchema,
  controllerListSchema,
  type BluetoothState,
  type ConnectedController,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

export type PadCommand = 'pair' | 'connect' | 'forget';

export async function fetchControllers(client: AgentClient): Promise<ConnectedController[]> {
  const { controllers } = await client.requestJson(
    { method: 'GET', path: '/v1/controllers' },
    controllerListSchema,
  );
  return controllers;
}

export function fetchBluetoothState(client: AgentClient): Promise<BluetoothState> {
  return client.requestJson({ method: 'GET', path: '/v1/bluetooth' }, bluetoothStateSchema);
}

export function sendScanCommand(
  client: AgentClient,
  command: 'start' | 'stop',
): Promise<BluetoothState> {
  return postBluetoothRequest(client, `/v1/bluetooth/scan/${command}`);
}

export function sendPadCommand(
  client: AgentClient,
  address: string,
  command: PadCommand,
): Promise<BluetoothState> {
  return postBluetoothRequest(
    client,
    `/v1/bluetooth/pads/${encodeURIComponent(address)}/${command}`,
  );
}

function postBluetoothRequest(client: AgentClient, path: string): Promise<BluetoothState> {
  return client.requestJson(
    { method: 'POST', path, timeoutMs: BLUETOOTH_REQUEST_TIMEOUT_MS },
    bluetoothStateSchema,
  );
}
