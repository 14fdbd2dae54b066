import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CautionText } from '../../../components/CautionText';
import { describeFailure } from './describeFailure';
import { useAvailableKeys, useKeyboardDraft } from './useRemoteKeyboard';

/** The latest failure, or else why keys are disabled. Renders nothing when neither applies. */
export function KeyboardNotice() {
  const { t } = useTranslation();
  const failure = useKeyboardDraft((draft) => draft.failure);
  const isHidden = useKeyboardDraft((draft) => draft.isHidden);
  const availableKeys = useAvailableKeys();

  if (failure) return <CautionText message={describeFailure(failure, isHidden)} />;
  if (availableKeys === 'all') return null;
  return (
    <AppText variant="secondary">{t(`controller.keyboard.availableKeys.${availableKeys}`)}</AppText>
  );
}
