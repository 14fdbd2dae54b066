import { MAX_INPUT_TEXT_LENGTH } from '@armrest/shared';
import { t } from 'i18next';
import type { TextOutcome } from '../../../services/input/keyboard/textSender';

const MAX_LISTED_CHARACTER_COUNT = 8;

/** The message for a text or key that was not typed. It quotes nothing while `isHidden`. */
export function describeFailure(failure: TextOutcome, isHidden: boolean): string {
  switch (failure.errorCode) {
    case 'untypable_character':
      return describeUntypableCharacters(failure, isHidden);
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

function describeUntypableCharacters(
  { typedLength, characters = [] }: TextOutcome,
  isHidden: boolean,
): string {
  const values = {
    characters: isHidden
      ? t('controller.keyboard.failures.hiddenCharacters')
      : characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' '),
  };
  // Only an agent without the full keyboard types part of such a text.
  return t(`controller.keyboard.failures.${typedLength > 0 ? 'skipped' : 'untypable'}`, values);
}
