export function AddTvScreen() {
  return null;
}
