import { MAX_DEVICE_NAME_LENGTH } from '@armrest/shared';
import { Platform } from 'react-native';

/** The model, not the name that its owner chose, which needs an entitlement on iOS. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    return `${Manufacturer} ${Model}`.slice(0, MAX_DEVICE_NAME_LENGTH);
  }
  return Platform.OS === 'ios' && Platform.constants.interfaceIdiom === 'pad' ? 'iPad' : 'iPhone';
}
