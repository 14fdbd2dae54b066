import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CHANNEL_STATE_COLORS } from '../../components/box/channelStateColors';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { colors } from '../../theme';
import { describeError } from '../../services/agent/describeError';
import { LastErrorRow } from './LastErrorRow';

export function ChannelDiagnostics() {
  const { t } = useTranslation();
  const { state, playerNumber, reconnectCount, lastError } = useChannelStatus((status) => status);

  function describeLastError(): string | undefined {
    if (!lastError) return undefined;
    if (lastError.errorCode === 'rate_limited') return t('controller.faults.playerLimit.title');
    return describeError(lastError);
  }

  return (
    <>
      <SectionHeader title={t('tabs.Controller')} />
      <ListGroup>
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
        <LastErrorRow
          description={describeLastError()}
          occurredAtMs={lastError?.occurredAtMs ?? null}
        />
      </ListGroup>
    </>
  );
}
