import { BoxHeader } from '../../components/box/BoxHeader';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { ResponsiveColumns } from '../../components/layout/ResponsiveColumns';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { BlackScreenLink } from '../blackScreen/BlackScreenLink';
import { ConnectionSummary } from './ConnectionSummary';
import { DiskList } from './DiskList';
import { NowPlayingCard } from './NowPlayingCard';
import { ReadingGrid } from './ReadingGrid';
import { WatchedServiceList } from './WatchedServiceList';

/** Each part subscribes to the telemetry that it shows, so a poll does not render this screen. */
export function BoxDashboardScreen() {
  const box = useActiveBox();
  const isAvailable = useIsBoxAvailable();

  return (
    <ScreenFrame>
      <BoxHeader title={box.name} subtitle={<ConnectionSummary boxId={box.id} />} />
      <ScreenScrollView>
        <BoxStatusBanner />
        {isAvailable ? <NowPlayingCard /> : <BlackScreenLink />}
        <ReadingGrid boxId={box.id} isStale={!isAvailable} />
        <ResponsiveColumns>
          <DiskList boxId={box.id} isStale={!isAvailable} />
          {isAvailable && <WatchedServiceList />}
        </ResponsiveColumns>
        {isAvailable && <BlackScreenLink />}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
