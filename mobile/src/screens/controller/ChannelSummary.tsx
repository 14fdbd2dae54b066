import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useHasLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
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
  const isNarrowWindow = useIsNarrowWindow();

  if (state !== 'connected') return t(`controller.states.${state}`);
  const player = t(isAbbreviated ? 'controller.playerShort' : 'controller.player', {
    playerNumber,
  });
  // Without enough room, the latency would cut off the box's name or wrap the header.
  if (latencyMs === undefined || hasLargeText || isNarrowWindow) return player;
  return (
    <>
      {player}
      {DETAIL_SEPARATOR}
      <AppText variant="mono">{t('common.milliseconds', { value: latencyMs })}</AppText>
    </>
  );
}
