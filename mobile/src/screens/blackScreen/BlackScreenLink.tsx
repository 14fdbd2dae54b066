export function BlackScreenLink() {
  return null;
}
