import type { BoxAction } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { getGameEffect } from '../../services/actions/actionRules';
import { ACTION_ICONS, DANGER_COLORS } from './actionAppearance';
import { useRunAction } from './useRunAction';
import { useTvPowerOffOffer } from './useTvPowerOffOffer';

interface Props {
  action: BoxAction;
  onClose: () => void;
  /** Called when the confirmed request has succeeded or failed, up to a minute after `onClose`. */
  onSettled?: () => void;
}

/** Confirms an action on the active box, twice when it is destructive, and then sends it. */
export function RunActionSheet({ action, onClose, onSettled }: Props) {
  const { id, danger, versionChange } = action;
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const game = useLiveState(boxId, (state) => state.telemetry?.nowPlaying?.title);
  const session = useLiveState(boxId, (state) => state.telemetry?.session ?? 'unknown');
  const request = useRunAction(action, onSettled);
  const { tvOffer, submitRequest } = useTvPowerOffOffer(id);

  const isDestructive = danger === 'destructive';
  const consequence = t(`actions.${id}.consequence`, {
    ...versionChange,
    context: versionChange?.losesPermissions ? 'losesPermissions' : undefined,
  });
  const gameWarning = game ? t(`actions.gameEffect.${getGameEffect(id, session)}`, { game }) : null;
  const finalStep = {
    title: t('actions.finalQuestion', { name, ...versionChange, context: id }),
    message: gameWarning ?? t('actions.finalWarning'),
    confirmLabel: t('actions.finalConfirm', { context: id }),
  };

  return (
    <ConfirmSheet
      icon={ACTION_ICONS[id]}
      color={DANGER_COLORS[danger]}
      title={t(`actions.${id}.question`, { name })}
      message={gameWarning ? `${consequence}\n\n${gameWarning}` : consequence}
      confirmLabel={isDestructive ? t('actions.continue') : t(`actions.${id}.confirm`)}
      isDestructive={isDestructive}
      finalStep={isDestructive ? finalStep : undefined}
      onConfirm={() => submitRequest({ sendRequest: request.mutateAsync })}
      onClose={onClose}
    >
      {tvOffer && (
        <ListGroup>
          <ToggleRow
            title={t('wake.tvOff.title')}
            subtitle={tvOffer.subtitle}
            isOn={tvOffer.isAccepted}
            onToggle={tvOffer.setIsAccepted}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
