export function LargePadScreen() {
  return null;
}
