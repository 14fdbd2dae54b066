import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useTvState } from '../../hooks/useTvs';
import { checkLinkedInput } from '../../services/tv/linkedInput';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import type { BoxControls } from './remote.types';

type SheetName = 'extras' | 'output' | 'switchTv' | 'input' | 'apps' | 'text' | 'channels';

export interface RemoteSheets {
  openSheetName: SheetName | null;
  openSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
}

/** One sheet is open at a time, so a key in the extras sheet replaces that sheet with its own. */
export function useRemoteSheets(): RemoteSheets {
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  return { openSheetName, openSheet: setOpenSheetName, closeSheet: () => setOpenSheetName(null) };
}

/** A choice that overrides a default until the screen loses focus. A locked phone keeps it. */
export function useChoiceUntilBlur<T>() {
  const [choice, setChoice] = useState<T | null>(null);
  useFocusEffect(useCallback(() => () => setChoice(null), []));
  return [choice, setChoice] as const;
}

type KeypadTarget = 'box' | 'tv';

interface KeypadTargetOptions {
  tv: Tv;
  client: TvClient;
  box: BoxControls | undefined;
  hasTvNotice: boolean;
}

/**
 * The device that the keypad controls. It follows what is on screen until `chooseTarget` is called,
 * which a key press also does, so that the target never changes in the middle of a navigation.
 */
export function useKeypadTarget({ tv, client, box, hasTvNotice }: KeypadTargetOptions) {
  const [chosenTarget, chooseTarget] = useChoiceUntilBlur<KeypadTarget>();
  const canConnect = useCanConnect();
  // Without a reported input, the user's choice is the only sign that the TV shows another source.
  const canDetectSource = client.features.reportsInput && tv.linkedInputId !== null;
  const resetsInBackground = chosenTarget === 'box' || (chosenTarget === 'tv' && canDetectSource);
  if (!canConnect && resetsInBackground) chooseTarget(null);

  const showsOtherSource = useTvState(
    client,
    (state) => canControlTv(state) && checkLinkedInput(tv, state) === 'not_showing',
  );

  function getDefaultTarget(): KeypadTarget {
    if (!box || hasTvNotice) return 'tv';
    // A TV behind the box's adapter fails with the box, whose notice has the cause and the fix.
    if (!box.isAvailable) return tv.adapterBoxId === box.id ? 'box' : 'tv';
    return tv.linkedBoxId === box.id && !showsOtherSource ? 'box' : 'tv';
  }

  return {
    target: chosenTarget ?? getDefaultTarget(),
    chooseTarget,
    resetTarget: () => chooseTarget(null),
  };
}
