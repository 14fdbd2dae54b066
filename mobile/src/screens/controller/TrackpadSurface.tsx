import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../components/EqualColumns';
import { useHaptics } from '../../hooks/useHaptics';
import type { TouchSequence } from '../../services/input/gestures/touchSequence';
import type { TouchUpdate } from '../../services/input/gestures/touchTracking';
import { getTrackpadAction } from '../../services/input/gestures/trackpadRules';
import type { InputChannel } from '../../services/input/inputChannel';
import { buildAccessibilityActions } from './accessibilityActions';
import { GesturePanel } from './GesturePanel';
import { MouseButtonKey } from './MouseButtonKey';

interface Props {
  channel: InputChannel;
  /** Omits the hint and the mouse buttons. */
  isCompact: boolean;
}

export function TrackpadSurface({ channel, isCompact }: Props) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();

  function handleGestureUpdate(sequence: TouchSequence, update: TouchUpdate) {
    const action = getTrackpadAction(sequence, update);
    if (action?.kind === 'move') channel.movePointer(action.deltaX, action.deltaY);
    if (action?.kind === 'scroll') channel.scrollWheel(action.detents);
    if (action?.kind === 'click') {
      channel.clickMouseButton(action.button);
      playHaptic();
    }
  }

  return (
    <>
      <GesturePanel
        testID="trackpad"
        title={t('controller.trackpad.title')}
        hint={isCompact ? undefined : t('controller.trackpad.hint')}
        onGestureUpdate={handleGestureUpdate}
        {...buildAccessibilityActions(() => channel.clickMouseButton('left'))}
      />
      {!isCompact && (
        <EqualColumns>
          <MouseButtonKey button="left" channel={channel} />
          <MouseButtonKey button="right" channel={channel} />
        </EqualColumns>
      )}
    </>
  );
}
