// Pairs androidtv-remote with the TV on the loopback ports in the arguments, controls it, and
// reports what it read. The parent process answers the first message with the pairing code.
import { once } from 'node:events';
import process from 'node:process';
import { AndroidRemote, RemoteDirection, RemoteKeyCode } from 'androidtv-remote';

const [pairingPort, remotePort] = process.argv.slice(2).map(Number);
const client = new AndroidRemote('127.0.0.1', {
  pairing_port: pairingPort,
  remote_port: remotePort,
});
client.on('secret', () => process.send('awaiting_code'));
process.on('message', (code) => client.sendCode(code));
// The client reconnects forever, so it must not outlive the test.
process.on('disconnect', () => process.exit());

const [[isOn]] = await Promise.all([
  once(client, 'powered'),
  once(client, 'volume'),
  client.start(),
]);

client.sendKey(RemoteKeyCode.KEYCODE_TV_INPUT_HDMI_3, RemoteDirection.SHORT);
client.sendKey(RemoteKeyCode.KEYCODE_HOME, RemoteDirection.SHORT);
client.sendKey(RemoteKeyCode.KEYCODE_VOLUME_UP, RemoteDirection.SHORT);
await once(client, 'volume');
client.sendKey(RemoteKeyCode.KEYCODE_VOLUME_MUTE, RemoteDirection.SHORT);
const [{ level, muted }] = await once(client, 'volume');

process.send({ isOn, volume: level, isMuted: muted });
