import { useSavedTvs } from '../../hooks/useTvs';
import { useDiscoveredTvs } from '../tvs/useDiscoveredTvs';

/** The TVs that a new box can be linked to. A TV that is linked to another box is not offered. */
export function useTvOffers() {
  const savedTvs = useSavedTvs();
  const discoveredTvs = useDiscoveredTvs();
  return {
    unlinkedTvs: savedTvs.filter(({ linkedBoxId }) => linkedBoxId === null),
    unpairedTvs: discoveredTvs.filter(({ ip }) => !savedTvs.some((tv) => tv.ip === ip)),
  };
}
