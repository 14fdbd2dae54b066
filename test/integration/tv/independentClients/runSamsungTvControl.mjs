// Pairs samsung-tv-control with the TV on the loopback port in the first argument, controls it, and
// reports the apps that it read.
import process from 'node:process';
import { KEYS, Samsung } from 'samsung-tv-control';

// The client requires `mac`, which only its `turnOn` uses. That broadcasts, so it is never called.
const client = new Samsung({ ip: '127.0.0.1', port: process.argv[2], mac: '02:00:00:00:16:0a' });
await client.getTokenPromise();

await client.sendKeyPromise(KEYS.KEY_VOLUP);
await client.sendKeyPromise(KEYS.KEY_MUTE);
await client.sendTextPromise('Amélie');
const apps = (await client.getAppsFromTVPromise()).data.data;
client.openAppByAppIdAndType(apps[0].appId, apps[0].app_type);

process.send({ appNames: apps.map(({ name }) => name), keyNames: Object.values(KEYS) });
