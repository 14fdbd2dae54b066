import 'react-native';

// This workspace compiles the agent beside React Native, whose timer declarations return a number.
// These overloads load after those, so they take precedence.
declare global {
  function setTimeout(callback: () => void, delayMs?: number): NodeJS.Timeout;
  function setInterval(callback: () => void, delayMs?: number): NodeJS.Timeout;
}
