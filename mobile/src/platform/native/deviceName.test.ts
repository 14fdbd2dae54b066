import { MAX_DEVICE_NAME_LENGTH } from '@armrest/shared';
import { Platform } from 'react-native';
import { getDeviceName } from './deviceName';

function setPlatformConstants(constants: object) {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ ...Platform.constants, ...constants });
}

afterEach(() => jest.restoreAllMocks());

test.each(
  Platform.select({
    ios: [
      ['iPhone', { interfaceIdiom: 'phone' }],
      ['iPad', { interfaceIdiom: 'pad' }],
    ],
    android: [['Google Pixel 8', { Manufacturer: 'Google', Model: 'Pixel 8' }]],
  }),
)('names the device %s', (expectedName, constants) => {
  setPlatformConstants(constants);

  expect(getDeviceName()).toBe(expectedName);
});

test("stays within the agent's length limit", () => {
  setPlatformConstants({ Manufacturer: 'Google', Model: 'x'.repeat(MAX_DEVICE_NAME_LENGTH) });

  expect(getDeviceName().length).toBeLessThanOrEqual(MAX_DEVICE_NAME_LENGTH);
});
