import { createRedactor } from './redaction';

const redactText = createRedactor({
  userNames: ['sam', 'user', 'Zoë (EU)', ''],
  hostNames: ['sam-pc'],
  domainNames: ['home'],
  steamAccountIds: ['39734273'],
});

test.each([
  ['session opened for SAM(uid=1000) on sam-pc', 'session opened for [user](uid=1000) on [host]'],
  ['/var/home/sam/.steam, /run/media/alex/SD', '/var/home/[user]/.steam, /run/media/[user]/SD'],
  ['signed in as ZOË (EU).', 'signed in as [user].'],
  ['mail to a.b+c@example.org failed', 'mail to [email] failed'],
  ['connect 192.168.1.20:8747, then 10.0.0.1.', 'connect [address]:8747, then [address].'],
  ['fe80::1c2b:3aff:fe4d:5e6f%wlan0 [2001:db8::1]:80', '[address]%wlan0 [[address]]:80'],
  ['SRC=2001:0db8:0000:0000:0000:0000:0000:0001', 'SRC=[address]'],
  ['A4:53:85:0B:1C:2D, dev_A4_53_85_0B_1C_2D', '[address], dev_[address]'],
  ['enx00e04c680102: link down', 'enx[address]: link down'],
  ['76561198000000001 [U:1:42] STEAM_0:1:21', '[steam-id] [steam-id] [steam-id]'],
  ['userdata/42/config, account 39734273', 'userdata/[steam-id]/config, account [steam-id]'],
  ['raop_sink.Den.local.192.168.1.20.7000', 'raop_sink.[host].[address].7000'],
  ['no route to nas.attic.lan or berg.duckdns.org.', 'no route to [host] or [host].'],
  ['certificate of cloud.berg.se has expired', 'certificate of [host] has expired'],
  ['smb://kim:secret@10.0.0.2/roms', 'smb://[user]@[address]/roms'],
  ['smb://kim:se@cret@10.0.0.2/roms', 'smb://[user]@[address]/roms'],
  ['GET http://10.0.0.2/items?api_key=f00d failed', 'GET http://[address]/items?[query] failed'],
  ['mnt-sam\\x2dpc.mount failed', 'mnt-[host].mount failed'],
  ['%2Fhome%2Fsam%2F, backup\\x2dsam.service', '%2Fhome%2F[user]%2F, backup\\x2d[user].service'],
  ['cannot resolve attic-nas.local', 'cannot resolve [host]'],
  ['deviceName="Alex\'s \\"big\\" phone" id=3', 'deviceName=[name] id=3'],
  ["failed for connection 'Alex's Wi-Fi'", 'failed for connection [name]'],
])('redacts %s', (text, expectedText) => {
  expect(redactText(text)).toBe(expectedText);
});

test.each([
  'amdgpu 0000:03:00.0: ring gfx_0.0.0 timeout at 21:14:03',
  'gamescope-session-plus@steam.service: Failed with result',
  'org.kde.KWin crashed in libvulkan_radeon.so from steam.sh',
  'the same sample in CDevice::Create, Mesa 25.3.1',
])('keeps %s', (text) => {
  expect(redactText(text)).toBe(text);
});
