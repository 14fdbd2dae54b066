export function AppSettingsScreen() {
  return null;
}
