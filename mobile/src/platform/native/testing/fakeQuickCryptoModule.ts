// The library's own mock, which forwards to Node's OpenSSL.
jest.mock('react-native-quick-crypto', () =>
  jest.requireActual<object>('react-native-quick-crypto/jest'),
);
