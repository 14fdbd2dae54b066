import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto. Without it noble and uuid throw, and node-forge seeds from Math.random.
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true });
