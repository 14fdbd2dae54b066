// Pairs lgtv2 with the TV at the URL in the first argument, controls it, and reports what it read.
import { once } from 'node:events';
import { devNull } from 'node:os';
import process from 'node:process';
import LgTv from 'lgtv2';

// By default the client keeps its key and the TV's MAC addresses in the home directory.
const client = new LgTv({
  url: process.argv[2],
  reconnect: false,
  clientKey: '',
  saveKey: (_key, onSaved) => onSaved(),
  learnMac: false,
  macFile: devNull,
});
await Promise.all([once(client, 'prompt'), once(client, 'connect')]);

await client.request('ssap://audio/volumeUp');
await client.request('ssap://audio/setMute', { mute: true });
await client.request('ssap://tv/switchInput', { inputId: 'HDMI_3' });
const pointerSocket = await client.getSocket(
  'ssap://com.webos.service.networkinput/getPointerInputSocket',
);
pointerSocket.send('button', { name: 'HOME' });

const { state: power } = await client.getPowerState();
client.subscribe('ssap://audio/getVolume', (_error, { volume, muted }) => {
  process.send({ isOn: power === 'on', volume, isMuted: muted });
});
