import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ResponsiveColumns } from '../../components/layout/ResponsiveColumns';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useLiveState } from '../../hooks/useLiveState';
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

/** Each part subscribes to the telemetry that it shows, so a poll does not render this screen. */
export function BoxDashboardScreen() {
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const hasReadings = useLiveState(box.id, ({ history }) => history.length > 0);
  const isAvailable = status === 'online' || status === 'connecting';
  const isStale = status === 'connecting' ? hasReadings : !isAvailable;

  return (
    <ScreenFrame>
      <DashboardHeader />
      <ScreenScrollView>
        <BoxStatusBanner />
        {status === 'agent_error' && <AgentErrorNotice boxId={box.id} />}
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
            <ResponsiveColumns>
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
