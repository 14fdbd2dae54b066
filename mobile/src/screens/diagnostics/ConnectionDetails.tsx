import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BOX_STATUS_COLORS, CHANNEL_STATE_COLORS } from '../../components/box/statusColors';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useBoxStatus, useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { useLiveState } from '../../hooks/useLiveState';
import { hasErrorCode } from '../../services/agent/agentError';
import { describeError } from '../../services/agent/describeError';
import { findPairingError } from '../../services/polling/liveState';
import { colors } from '../../theme';
import type { Box } from '../../types/box.types';
import { formatClockTime } from '../../utils/formatTime';

interface Props {
  box: Box;
}

export function ConnectionDetails({ box }: Props) {
  const { t } = useTranslation();
  const status = useBoxStatus(box.id);
  const isBoxAvailable = useIsBoxAvailable();
  const addressSource = useLiveState(box.id, ({ address }) =>
    address && isBoxAvailable ? address.source : 'unconfirmed',
  );
  const channelStatus = useChannelStatus((channel) => channel);
  const { playerNumber, reconnectCount } = channelStatus;
  // The channel cannot reconnect to a box that must be paired again.
  const state = findPairingError(status) ? 'closed' : channelStatus.state;

  return (
    <>
      <SectionHeader title={box.name} />
      <ListGroup>
        <ListRow
          title={t('diagnostics.status')}
          subtitle={box.hostname}
          subtitleVariant="mono"
          trailing={<Chip label={t(`box.status.${status}`)} color={BOX_STATUS_COLORS[status]} />}
        />
        <ListRow
          title={t('diagnostics.address')}
          subtitle={`${box.lastIp}:${box.port}`}
          subtitleVariant="mono"
          trailing={<Chip label={t(`diagnostics.sources.${addressSource}`)} />}
        />
        <ListRow
          title={t('diagnostics.channel')}
          subtitle={state === 'connected' ? t('controller.player', { playerNumber }) : undefined}
          trailing={
            <Chip label={t(`controller.states.${state}`)} color={CHANNEL_STATE_COLORS[state]} />
          }
        />
        <ListRow
          accessible
          aria-label={t('diagnostics.reconnects')}
          aria-valuetext={String(reconnectCount)}
          title={t('diagnostics.reconnects')}
          trailing={<AppText color={colors.textSecondary}>{reconnectCount}</AppText>}
        />
        <LastErrorRow box={box} />
      </ListGroup>
      {addressSource === 'fallback' && (
        <AppText variant="secondary" isCentered>
          {t('diagnostics.fallbackHint', { hostname: box.hostname })}
        </AppText>
      )}
    </>
  );
}

/** The newer of the last failed poll and the input channel's last error. */
function useLastFailure(boxId: string) {
  const pollFailure = useLiveState(boxId, (state) => state.lastFailure);
  const channelError = useChannelStatus((status) => status.lastError);
  if (!channelError || channelError.occurredAtMs < (pollFailure?.atMs ?? 0)) return pollFailure;
  return { error: channelError, atMs: channelError.occurredAtMs };
}

function LastErrorRow({ box }: Props) {
  const { t } = useTranslation();
  const { getTimeMs } = usePlatform();
  const failure = useLastFailure(box.id);
  const description = hasErrorCode(failure?.error, 'rate_limited')
    ? t('controller.faults.playerLimit.title')
    : describeError(failure?.error);

  return (
    <ListRow
      title={t('diagnostics.lastError')}
      subtitle={failure ? description : undefined}
      trailing={
        <AppText color={colors.textSecondary}>
          {failure
            ? formatClockTime(failure.atMs, getTimeMs(), 'second')
            : t('diagnostics.noError')}
        </AppText>
      }
    />
  );
}
