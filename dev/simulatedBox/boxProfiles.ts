export const SIMULATED_PIN = '482913';

export interface BoxProfile {
  kind: 'desktop-pc' | 'handheld';
  hostname: string;
  ip: string;
  macAddress: string;
  interfaceName: string;
  userName: string;
  homeDirectory: string;
}

export const BAZZITE_PC: BoxProfile = {
  kind: 'desktop-pc',
  hostname: 'bazzite',
  ip: '127.0.1.10',
  macAddress: '02:00:00:00:01:0a',
  interfaceName: 'enp5s0',
  userName: 'player',
  homeDirectory: '/var/home/player',
};

export const DOCKED_HANDHELD: BoxProfile = {
  kind: 'handheld',
  hostname: 'steamdeck',
  ip: '127.0.1.11',
  macAddress: '02:00:00:00:01:0b',
  interfaceName: 'wlan0',
  userName: 'deck',
  homeDirectory: '/home/deck',
};
