import { useTvState } from '../../hooks/useTvs';
import { checkLinkedInput } from '../../services/tv/linkedInput';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import type { BoxControls } from './remote.types';
import { useVisitChoice } from './useVisitChoice';

interface Options {
  tv: Tv;
  client: TvClient;
  box: BoxControls | undefined;
  hasTvNotice: boolean;
}

/**
 * The device that the keypad controls. It follows what is on screen until `chooseTarget` is called,
 * which a key press also does, so that the target never changes in the middle of a navigation.
 */
export function useKeypadTarget({ tv, client, box, hasTvNotice }: Options) {
  const [chosenTarget, chooseTarget] = useVisitChoice<'box' | 'tv'>();
  const showsOtherSource = useTvState(
    client,
    (state) => canControlTv(state) && checkLinkedInput(tv, state) === 'not_showing',
  );
  const canShowBox = box?.isAvailable === true && tv.linkedBoxId === box.id;
  const defaultTarget = canShowBox && !showsOtherSource && !hasTvNotice ? 'box' : 'tv';

  return {
    target: chosenTarget ?? defaultTarget,
    chooseTarget,
    resetTarget: () => chooseTarget(null),
  };
}
