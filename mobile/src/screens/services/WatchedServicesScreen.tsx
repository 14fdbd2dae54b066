export function WatchedServicesScreen() {
  return null;
}
