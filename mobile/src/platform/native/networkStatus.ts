import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../network.types';

// `vpn`, `other` and `unknown` can run over Wi-Fi, so they do not rule out the local network.
const OFFLINE_CONNECTION_TYPES = [
  NetInfoStateType.none,
  NetInfoStateType.cellular,
  NetInfoStateType.bluetooth,
  NetInfoStateType.wimax,
];
// What iOS reports for an interface that has no IPv4 address.
const UNSPECIFIED_ADDRESS = '0.0.0.0';

// By default the library polls a Google URL to test for internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

function readSubnet({ type, details }: NetInfoState): NetworkStatus['subnet'] {
  if (type !== NetInfoStateType.wifi && type !== NetInfoStateType.ethernet) return null;
  const { ipAddress, subnet: subnetMask } = details;
  if (!ipAddress || !subnetMask || ipAddress === UNSPECIFIED_ADDRESS) return null;
  return { ipAddress, subnetMask };
}

export function watchNetworkStatus(onChange: (status: NetworkStatus) => void): () => void {
  const removeNetworkListener = NetInfo.addEventListener((state) => {
    onChange({
      isOnLocalNetwork: !OFFLINE_CONNECTION_TYPES.includes(state.type),
      subnet: readSubnet(state),
    });
  });
  // iOS does not report a change of Wi-Fi network that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
