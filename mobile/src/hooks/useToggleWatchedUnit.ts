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
  const setWatchedUnits = useBoxesStore((state) => state.setWatchedUnits);
  const { mutate: saveUnits } = useSaveMutation((units: string[]) => setWatchedUnits(boxId, units));

  return function toggleWatchedUnit(unit) {
    if (watchedUnits.includes(unit)) {
      saveUnits(watchedUnits.filter((watchedUnit) => watchedUnit !== unit));
    } else if (watchedUnits.length < MAX_WATCHED_UNITS) {
      saveUnits([...watchedUnits, unit]);
    } else {
      showToast('error', t('services.limitReached', { maxCount: MAX_WATCHED_UNITS }));
    }
  };
}
