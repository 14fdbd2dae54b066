import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLiveState } from '../../hooks/useLiveState';
import { hasAgentResponded } from '../../services/polling/liveState';

/** Offers Turn on after the first unanswered poll, because the unreachable banner needs three. */
export function TurnOnCard() {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const boxId = useActiveBox().id;
  const hasMissedPoll = useLiveState(
    boxId,
    (state) => state.consecutiveFailureCount > 0 && !hasAgentResponded(state),
  );

  if (!hasMissedPoll) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('power.turnOn')}
        subtitle={t('power.noAnswerYet')}
        leading={<IconTile icon="power" />}
        onPress={() => playController.turnOnBox(boxId)}
      />
    </ListGroup>
  );
}
