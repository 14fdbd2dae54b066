import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ResponsiveColumns } from '../../components/layout/ResponsiveColumns';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { IsSoleNoticeContext } from '../../components/NoticeCard';
import { useActiveBox, useWatchedUnits } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useLiveState } from '../../hooks/useLiveState';
import { useIsTablet } from '../../hooks/useWindowSize';
import { getLastTelemetry } from '../../services/polling/liveState';
import { isShutdownStatus } from '../../services/polling/shutdown';
import { BlackScreenLink } from '../diagnosis/BlackScreenLink';
import { SleepCard } from '../sleep/SleepCard';
import { TurnOnCard } from '../sleep/TurnOnCard';
import { AgentErrorNotice } from './AgentErrorNotice';
import { AttentionCards } from './AttentionCards';
import { ControllerSummaryRow } from './ControllerSummaryRow';
import { DashboardHeader } from './DashboardHeader';
import { DiskList } from './DiskList';
import { PlaySection } from './PlaySection';
import { ReadingGrid } from './ReadingGrid';
import { ShutdownLinks } from './ShutdownLinks';
import { WatchedServiceList } from './WatchedServiceList';

// Disks and services share a row on a tablet, unless one list is longer by more than this.
const MAX_ROW_COUNT_DIFFERENCE = 3;

/** Each part subscribes to the telemetry that it shows, so a poll does not render this screen. */
export function BoxDashboardScreen() {
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const hasReadings = useLiveState(box.id, ({ history }) => history.length > 0);
  const isAvailable = status === 'online' || status === 'connecting';
  const isStale = status === 'connecting' ? hasReadings : !isAvailable;
  const isNoticeAlone = useIsTablet() && (!hasReadings || isShutdownStatus(status));
  const diskCount = useLiveState(box.id, (state) => getLastTelemetry(state)?.disks?.length ?? 0);
  const rowCountDifference = Math.abs(useWatchedUnits().length - diskCount);

  return (
    <ScreenFrame>
      <DashboardHeader />
      <ScreenScrollView>
        <BoxStatusBanner isAlone={isNoticeAlone} />
        {status === 'agent_error' && (
          <IsSoleNoticeContext value={isNoticeAlone}>
            <AgentErrorNotice boxId={box.id} />
          </IsSoleNoticeContext>
        )}
        <AttentionCards>
          <PlaySection />
        </AttentionCards>
        {status === 'online' && <SleepCard />}
        {status === 'connecting' && <TurnOnCard />}
        {isShutdownStatus(status) ? (
          <ShutdownLinks status={status} />
        ) : (
          <>
            {!isAvailable && <BlackScreenLink />}
            <ReadingGrid boxId={box.id} isStale={isStale} />
            <ControllerSummaryRow />
            <ResponsiveColumns isStacked={rowCountDifference > MAX_ROW_COUNT_DIFFERENCE}>
              <DiskList boxId={box.id} isStale={isStale} />
              {isAvailable && <WatchedServiceList />}
            </ResponsiveColumns>
            {isAvailable && <BlackScreenLink />}
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
