export function TvListScreen() {
  return null;
}
