import { MAX_INPUT_TEXT_LENGTH } from '@armrest/shared';
import { t } from 'i18next';
import { AppText } from '../../../components/AppText';
import { CautionText } from '../../../components/CautionText';
import type { TextOutcome } from '../../../services/input/keyboard/textSender';
import { isInvisibleText } from '../../../utils/validateName';
import { useAvailableKeys, useKeyboardDraft } from './useRemoteKeyboard';

const MAX_LISTED_CHARACTER_COUNT = 8;

interface Props {
  /** The expanded dock has its own notice about an old agent. */
  isExpanded: boolean;
}

/** The latest failure, or else that an old agent lacks some keys. Renders nothing otherwise. */
export function KeyboardNotice({ isExpanded }: Props) {
  const failure = useKeyboardDraft((draft) => draft.failure);
  const isHidden = useKeyboardDraft((draft) => draft.isHidden);
  const availableKeys = useAvailableKeys();

  if (failure) return <CautionText message={describeFailure(failure, isHidden)} />;
  if (availableKeys !== 'basic' || isExpanded) return null;
  return <AppText variant="secondary">{t('controller.keyboard.needsNewerAgent')}</AppText>;
}

/** The message for a text or key that was not typed. It quotes nothing while `isHidden`. */
function describeFailure(failure: TextOutcome, isHidden: boolean): string {
  switch (failure.errorCode) {
    case 'untypable_character':
      // Only an agent without the full keyboard types part of such a text.
      return t(
        `controller.keyboard.failures.${failure.typedLength > 0 ? 'skipped' : 'untypable'}`,
        {
          characters: formatCharacters(failure.characters ?? [], isHidden),
        },
      );
    case 'payload_too_large':
      return t('controller.keyboard.failures.tooLong', { maxLength: MAX_INPUT_TEXT_LENGTH });
    case 'no_response':
    case 'not_found':
      return t('controller.keyboard.failures.unconfirmed');
    case 'disconnected':
    case 'interrupted':
    case 'late_input':
    case 'rate_limited':
    case 'internal_error':
      return t(`controller.keyboard.failures.${failure.errorCode}`);
    case 'invalid_request':
    case 'not_allowed':
    case 'permission_denied':
    case undefined:
      return t(`errors.${failure.errorCode ?? 'unexpected'}`);
  }
}

function formatCharacters(characters: string[], isHidden: boolean): string {
  if (isHidden) return t('controller.keyboard.failures.hiddenCharacters');
  const visibleCharacters = characters.filter((character) => !isInvisibleText(character));
  if (visibleCharacters.length === 0) return t('controller.keyboard.failures.invisibleCharacter');
  return visibleCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
}
