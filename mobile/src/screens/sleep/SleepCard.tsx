import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsActionPending } from '../../hooks/useActions';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { colors } from '../../theme';
import { ActionProgress } from '../actions/ActionProgress';
import { SleepSheet } from './SleepSheet';
import { SleepTimerRow } from './SleepTimerRow';

/** Opens the Sleep sheet, and shows the box's sleep timer. */
export function SleepCard() {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const timerState = useLiveState(boxId, ({ telemetry }) => telemetry?.sleepTimer?.state);
  const isPending = useIsActionPending('suspend');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subtitle = isPending ? t('actions.suspend.pending', { name }) : t('power.sleep.summary');

  return (
    <>
      <ListGroup>
        {timerState && <SleepTimerRow state={timerState} />}
        <ListRow
          title={t('actions.suspend.title')}
          subtitle={subtitle}
          aria-label={t('actions.suspend.title')}
          accessibilityHint={subtitle}
          leading={<IconTile icon="moon" color={colors.violet} />}
          trailing={isPending ? <ActionProgress actionId="suspend" /> : undefined}
          isDisabled={isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <SleepSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
