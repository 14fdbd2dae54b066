import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CopyableCommand } from '../../components/CopyableCommand';
import type { IconName } from '../../components/Icon';
import { StepRow } from '../../components/StepRow';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLinkedTv, useSavedTvs, useTvsStore } from '../../hooks/useTvs';
import { SETUP_COMMAND } from '../../services/boxes/agentCommands';
import { getChannelFault } from '../../services/input/channelStatus';
import { spacing } from '../../theme';
import { useWakeSupport } from '../actions/useWakeSupport';
import { WAKE_FIX_COMMANDS } from '../actions/WakeSupportNotice';

export function ControllerReadinessRow() {
  const { t } = useTranslation();
  useInputChannel();
  const isBoxAvailable = useIsBoxAvailable();
  const isConnected = useChannelStatus(({ state }) => state === 'connected');
  const fault = useChannelStatus(getChannelFault);
  const rowProps = { icon: 'gamepad', title: t('boxSetup.readiness.controller.title') } as const;

  if (isConnected) {
    return (
      <StepRow {...rowProps} status="passed" subtitle={t('boxSetup.readiness.controller.ready')} />
    );
  }
  if (fault === null || !isBoxAvailable) return <UncheckedRow {...rowProps} />;
  return (
    <>
      <StepRow {...rowProps} status="failed" subtitle={t(`controller.faults.${fault}.title`)} />
      <FixDetails
        message={t(`controller.faults.${fault}.message`)}
        command={fault === 'noAccess' ? SETUP_COMMAND : undefined}
      />
    </>
  );
}

export function WakeReadinessRow() {
  const { t } = useTranslation();
  const wakeSupport = useWakeSupport();
  const rowProps = { icon: 'power', title: t('boxSetup.readiness.wake.title') } as const;

  if (wakeSupport === undefined) return <UncheckedRow {...rowProps} />;
  if (wakeSupport === 'enabled')
    return <StepRow {...rowProps} status="passed" subtitle={t('boxSetup.readiness.wake.ready')} />;
  return (
    <>
      <StepRow
        {...rowProps}
        status={wakeSupport === 'unknown' ? 'unknown' : 'failed'}
        subtitle={t(`wake.support.${wakeSupport}.title`)}
      />
      <FixDetails
        message={t(`wake.support.${wakeSupport}.message`)}
        command={WAKE_FIX_COMMANDS[wakeSupport]}
      />
    </>
  );
}

export function TvReadinessRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tv = useLinkedTv();
  const hasSavedTvs = useSavedTvs().length > 0;
  const canSelectInput = useTvsStore(
    ({ tvClients }) => tv && tvClients[tv.id]?.features.canSelectInput,
  );
  const rowProps = { icon: 'tv', title: t('boxSetup.readiness.tv.title') } as const;

  if (!tv) {
    return (
      <StepRow
        {...rowProps}
        status="unknown"
        subtitle={t(`boxSetup.readiness.tv.${hasSavedTvs ? 'unlinked' : 'missing'}`)}
        onPress={() => navigation.navigate(hasSavedTvs ? 'TvList' : 'AddTv')}
      />
    );
  }
  if (canSelectInput && tv.linkedInputId === null) {
    return (
      <StepRow
        {...rowProps}
        status="failed"
        subtitle={t('boxSetup.readiness.tv.noInput', { name: tv.name })}
        onPress={() => navigation.navigate('TvDetails', { tvId: tv.id })}
      />
    );
  }
  return (
    <StepRow
      {...rowProps}
      status="passed"
      subtitle={t('boxSetup.readiness.tv.ready', { name: tv.name })}
    />
  );
}

function UncheckedRow(rowProps: { icon: IconName; title: string }) {
  const { t } = useTranslation();
  return useIsBoxAvailable() ? (
    <StepRow {...rowProps} status="running" subtitle={t('boxSetup.readiness.checking')} />
  ) : (
    <StepRow {...rowProps} status="unknown" subtitle={t('boxSetup.readiness.unchecked')} />
  );
}

function FixDetails({ message, command }: { message: string; command: string | undefined }) {
  return (
    <View style={styles.fix}>
      <AppText variant="secondary">{message}</AppText>
      {command !== undefined && <CopyableCommand command={command} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fix: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
