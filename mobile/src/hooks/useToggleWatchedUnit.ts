import { MAX_WATCHED_UNITS } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useWatchedUnits } from './useActiveBox';
import { useSaveMutation } from './useSaveMutation';
import { useBoxesStore } from './useStores';
import { useToast } from './useToast';

/** Returns a function that watches or unwatches `unit`. At the limit it shows a toast instead. */
export function useToggleWatchedUnit(): (unit: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const boxId = useActiveBox().id;
  const watchedUnits = useWatchedUnits();
  const setUnitWatched = useBoxesStore((state) => state.setUnitWatched);
  const { mutate: watchUnit } = useSaveMutation((unit: string) =>
    setUnitWatched(boxId, unit, true),
  );
  const { mutate: unwatchUnit } = useSaveMutation((unit: string) =>
    setUnitWatched(boxId, unit, false),
  );

  return function toggleWatchedUnit(unit) {
    if (watchedUnits.includes(unit)) {
      unwatchUnit(unit);
    } else if (watchedUnits.length < MAX_WATCHED_UNITS) {
      watchUnit(unit);
    } else {
      showToast('error', t('services.limitReached', { maxCount: MAX_WATCHED_UNITS }));
    }
  };
}
