import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useIsLocalNetworkDenied } from '../../hooks/useIsLocalNetworkDenied';
import { usePhoneStore } from '../../hooks/useStores';
import { colors } from '../../theme';
import { NoticeCard } from '../NoticeCard';
import { LocalNetworkDeniedNotice } from './LocalNetworkDeniedNotice';
import { OfflineNotice } from './OfflineNotice';
import { PairAgainButton } from './PairAgainButton';
import { UnreachableNotice } from './UnreachableNotice';

/** States why the active box cannot be used, with the next step. Renders nothing otherwise. */
export function BoxStatusBanner() {
  const { t } = useTranslation();
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isLocalNetworkDenied = useIsLocalNetworkDenied({ isEnabled: status === 'unreachable' });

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
  if (status !== 'unreachable') return null;
  if (!isOnLocalNetwork) return <OfflineNotice />;
  if (isLocalNetworkDenied) return <LocalNetworkDeniedNotice />;
  return <UnreachableNotice box={box} />;
}
