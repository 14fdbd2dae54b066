export function LauncherEditorScreen() {
  return null;
}
