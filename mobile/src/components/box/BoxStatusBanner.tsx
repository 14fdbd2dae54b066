import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useIsLocalNetworkDenied } from '../../hooks/useIsLocalNetworkDenied';
import { usePhoneStore } from '../../hooks/useStores';
import { isBoxDown, isShutdownStatus } from '../../services/polling/shutdown';
import { colors } from '../../theme';
import { NoticeCard } from '../NoticeCard';
import { LocalNetworkDeniedNotice } from './LocalNetworkDeniedNotice';
import { OfflineNotice } from './OfflineNotice';
import { PairAgainButton } from './PairAgainButton';
import { ShutdownNotice } from './ShutdownNotice';
import { UnreachableNotice } from './UnreachableNotice';

/** States why the active box cannot be used, with the next step. Renders nothing otherwise. */
export function BoxStatusBanner() {
  const { t } = useTranslation();
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isLocalNetworkDenied = useIsLocalNetworkDenied({ isEnabled: isBoxDown(status) });

  if (status === 'revoked' || status === 'key_changed') {
    return (
      <NoticeCard
        icon={status === 'revoked' ? 'shield-off' : 'key'}
        color={colors.danger}
        title={t(`box.${status}.title`)}
        message={t(`box.${status}.message`, { name: box.name })}
      >
        <PairAgainButton boxId={box.id} />
      </NoticeCard>
    );
  }
  if (!isBoxDown(status)) return null;
  if (!isOnLocalNetwork) return <OfflineNotice />;
  if (isLocalNetworkDenied) return <LocalNetworkDeniedNotice />;
  if (isShutdownStatus(status)) return <ShutdownNotice box={box} status={status} />;
  return <UnreachableNotice box={box} />;
}
