export function TvDetailsScreen() {
  return null;
}
