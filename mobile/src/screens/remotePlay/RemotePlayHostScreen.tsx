export function RemotePlayHostScreen() {
  return null;
}
