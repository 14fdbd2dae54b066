export function LogsScreen() {
  return null;
}
