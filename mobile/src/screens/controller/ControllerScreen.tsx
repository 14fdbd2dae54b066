export function ControllerScreen() {
  return null;
}
