import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { DETAIL_SEPARATOR } from '../../utils/joinDetails';

interface Props {
  isAbbreviated?: boolean;
}

/** Inline text such as "Player 1 · 4 ms". It is the only part that renders at each heartbeat. */
export function ChannelSummary({ isAbbreviated = false }: Props) {
  const { t } = useTranslation();
  const state = useChannelStatus((status) => status.state);
  const playerNumber = useChannelStatus((status) => status.playerNumber);
  const latencyMs = useChannelStatus((status) => status.latencyHistoryMs.at(-1));
  const hasLargeText = useHasLargeText();

  if (state !== 'connected') return t(`controller.states.${state}`);
  const player = t(isAbbreviated ? 'controller.playerShort' : 'controller.player', {
    playerNumber,
  });
  // With large text the latency would wrap the header as it changes, and so move the controls.
  if (latencyMs === undefined || hasLargeText) return player;
  return (
    <>
      {player}
      {DETAIL_SEPARATOR}
      <AppText variant="mono">{t('common.milliseconds', { value: latencyMs })}</AppText>
    </>
  );
}
