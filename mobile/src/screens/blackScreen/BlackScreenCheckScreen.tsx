export function BlackScreenCheckScreen() {
  return null;
}
