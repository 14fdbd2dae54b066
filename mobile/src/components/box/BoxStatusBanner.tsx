import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useDowntimeText } from '../../hooks/useDowntimeText';
import { useEntitlementStore } from '../../hooks/useEntitlement';
import { useIsBehindFormSheet } from '../layout/useFormSheet';
import { useDeepReset } from '../../hooks/useInputChannel';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLinkedTv } from '../../hooks/useTvs';
import { isBoxDown, isShutdownStatus } from '../../services/polling/shutdown';
import { hasTrialEnded } from '../../store/entitlementStore';
import { colors } from '../../theme';
import type { Box, ShutdownStatus } from '../../types/box.types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { IsSoleNoticeContext, NoticeCard } from '../NoticeCard';
import { PairAgainButton } from './PairAgainButton';
import { PhoneNetworkNotice } from './PhoneNetworkNotice';
import { ReinstallHint } from './ReinstallHint';

const SHUTDOWN_ICONS = { asleep: 'moon', off: 'power', restarting: 'rotate-cw' } as const;

interface Props {
  /** True when the screen has little or nothing below the banner, which then fills it. */
  isAlone?: boolean;
}

/** States why the active box cannot be used, with the next step. Renders nothing otherwise. */
export function BoxStatusBanner({ isAlone = false }: Props) {
  if (useIsBehindFormSheet()) return null;
  return (
    <IsSoleNoticeContext value={isAlone}>
      <BoxStatusNotice />
    </IsSoleNoticeContext>
  );
}

function BoxStatusNotice() {
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const networkFault = usePhoneNetworkFault({ isEnabled: isBoxDown(status) });

  if (status === 'revoked' || status === 'key_changed') {
    return <PairAgainNotice box={box} status={status} />;
  }
  if (!isBoxDown(status)) return null;
  if (networkFault) return <PhoneNetworkNotice />;
  if (isShutdownStatus(status)) return <ShutdownNotice box={box} status={status} />;
  return <UnreachableNotice box={box} />;
}

function PairAgainNotice({ box, status }: { box: Box; status: 'revoked' | 'key_changed' }) {
  const { t } = useTranslation();
  return (
    <NoticeCard
      icon="key"
      color={colors.danger}
      title={t(`box.${status}.title`)}
      message={t(`box.${status}.message`, { name: box.name })}
    >
      <PairAgainButton boxId={box.id} />
    </NoticeCard>
  );
}

/** After the trial, Turn on opens the paywall, because Diagnostics still shows this banner. */
function useTurnOnBox(boxId: string): () => void {
  const { playController } = useAppRuntime();
  const navigation = useRootNavigation();
  const isLocked = useEntitlementStore(hasTrialEnded);
  return () => (isLocked ? navigation.popTo('BoxTabs') : playController.turnOnBox(boxId));
}

function ShutdownNotice({ box, status }: { box: Box; status: ShutdownStatus }) {
  const { t } = useTranslation();
  const tv = useLinkedTv();
  const downtimeText = useDowntimeText(box.id);
  const turnOnBox = useTurnOnBox(box.id);

  return (
    <NoticeCard
      icon={SHUTDOWN_ICONS[status]}
      color={status === 'restarting' ? colors.brand : colors.violet}
      title={t(`power.${status}`, { name: box.name })}
      message={downtimeText}
    >
      {status !== 'restarting' && (
        <Button
          label={tv ? t('power.turnOnWithTv', { tv: tv.name }) : t('power.turnOn')}
          icon="power"
          onPress={turnOnBox}
        />
      )}
      {status === 'off' && <ReinstallHint box={box} />}
    </NoticeCard>
  );
}

function UnreachableNotice({ box }: { box: Box }) {
  const { t } = useTranslation();
  const downtimeText = useDowntimeText(box.id);
  const turnOnBox = useTurnOnBox(box.id);
  const retry = useDeepReset();
  const isSoleNotice = use(IsSoleNoticeContext);

  return (
    <NoticeCard
      icon="wifi-off"
      title={t('box.unreachable', { name: box.name })}
      message={downtimeText}
    >
      <AppText variant="secondary" isCentered={isSoleNotice}>
        {t('power.mayBeAsleep')}
      </AppText>
      <EqualColumns>
        <Button
          label={t('power.turnOn')}
          icon="power"
          accessibilityLabel={t('power.turnOnBox', { name: box.name })}
          isCompact
          onPress={turnOnBox}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </EqualColumns>
      <ReinstallHint box={box} />
    </NoticeCard>
  );
}
