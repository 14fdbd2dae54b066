export function NowPlayingCard() {
  return null;
}
