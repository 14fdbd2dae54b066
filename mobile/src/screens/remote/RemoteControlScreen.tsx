export function RemoteControlScreen() {
  return null;
}
