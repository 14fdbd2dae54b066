import { useIsLocalNetworkDenied } from '../../hooks/useIsLocalNetworkDenied';
import { usePhoneStore } from '../../hooks/useStores';
import { LocalNetworkDeniedNotice } from './LocalNetworkDeniedNotice';
import { OfflineNotice } from './OfflineNotice';

/** States why this phone can reach no device at all. Renders nothing otherwise. */
export function PhoneNetworkNotice() {
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isLocalNetworkDenied = useIsLocalNetworkDenied();

  if (!isOnLocalNetwork) return <OfflineNotice />;
  return isLocalNetworkDenied ? <LocalNetworkDeniedNotice /> : null;
}
