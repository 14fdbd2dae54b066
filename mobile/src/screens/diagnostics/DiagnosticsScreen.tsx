import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { InputChannelNotice } from '../../components/box/InputChannelNotice';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus, useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useChannelStatus, useDeepReset, useInputChannel } from '../../hooks/useInputChannel';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useToast } from '../../hooks/useToast';
import { hasPadMode } from '../../services/input/channelStatus';
import { ConnectionDetails } from './ConnectionDetails';
import { LatencyCard } from './LatencyCard';

export function DiagnosticsScreen() {
  const { t } = useTranslation();
  const box = useActiveBox();
  const isRevoked = useBoxStatus(box.id) === 'revoked';
  const isBoxAvailable = useIsBoxAvailable();
  const canConnect = useCanConnect();
  const deepReset = useDeepReset();
  const { showToast } = useToast();
  // The channel is open only to be measured: this screen has no paywall, and sends no input.
  useInputChannel();
  const needsNewerAgent = useChannelStatus(
    (status) => status.state === 'connected' && !hasPadMode(status),
  );

  function startDeepReset() {
    showToast('info', t('diagnostics.deepResetStarted'));
    deepReset.mutate();
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('diagnostics.title')} />
      <ScreenScrollView>
        <BoxStatusBanner />
        <InputChannelNotice />
        {isBoxAvailable && <LatencyCard boxId={box.id} />}
        <ConnectionDetails box={box} />
        {needsNewerAgent && <UpdateAgentNotice message={t('diagnostics.padNeedsNewerAgent')} />}
        <Button
          label={t('diagnostics.deepReset')}
          icon="refresh-cw"
          variant="secondary"
          isDisabled={isRevoked || !canConnect}
          isLoading={deepReset.isPending}
          onPress={startDeepReset}
        />
        <AppText variant="secondary" isCentered>
          {t('diagnostics.deepResetHint')}
        </AppText>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
