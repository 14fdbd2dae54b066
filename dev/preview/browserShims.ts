import { BackHandler, TextInput } from 'react-native';

/** Adds the React Native APIs that the app calls and react-native-web lacks. */
export function installBrowserShims(): void {
  // The bottom sheet calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  // The bottom sheet's web build looks up a text field as if it scrolled, and warns otherwise.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef() {
        return this;
      },
    });
  }
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  const style = document.createElement('style');
  style.textContent =
    'body { background: #1a1d22; color-scheme: dark } input, textarea { outline: none }';
  document.head.append(style);
}
