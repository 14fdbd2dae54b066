export function WatchedServiceList() {
  return null;
}
