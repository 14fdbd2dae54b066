import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FIELD_INPUT_PROPS, fieldStyles } from '../../../components/fieldStyles';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors } from '../../../theme';
import { KEY_MAX_FONT_SCALE } from './KeyCap';
import { useKeyboardDraft, useRemoteKeyboard } from './useRemoteKeyboard';

const SINGLE_ROW_MAX_LENGTH = 16;
const MAX_ROW_COUNT = 2;

const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  importantForAutofill: 'yes',
} satisfies TextInputProps;

/** A pasted line break presses Enter on the box, so the visible field has to show it. */
function getVisibleInputProps(text: string): TextInputProps {
  const isShort = text.length <= SINGLE_ROW_MAX_LENGTH && !text.includes('\n');
  return { multiline: true, numberOfLines: isShort ? 1 : MAX_ROW_COUNT, autoComplete: 'off' };
}

interface Props {
  onFocus: () => void;
}

export function DraftField({ onFocus }: Props) {
  const { t } = useTranslation();
  const keyboard = useRemoteKeyboard();
  const text = useKeyboardDraft((draft) => draft.text);
  const isHidden = useKeyboardDraft((draft) => draft.isHidden);

  return (
    <View style={[fieldStyles.frame, styles.frame]}>
      <TextInput
        // A password manager inspects a field when it takes the focus, so the toggle replaces it.
        key={String(isHidden)}
        aria-label={t('controller.keyboard.fieldLabel')}
        placeholder={t(
          isHidden ? 'controller.keyboard.hiddenPlaceholder' : 'controller.keyboard.placeholder',
        )}
        value={text}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        disableFullscreenUI
        enterKeyHint="send"
        submitBehavior="submit"
        onFocus={onFocus}
        onChangeText={(nextText) => keyboard.changeText(nextText)}
        onSubmitEditing={() => keyboard.sendDraft()}
        style={[fieldStyles.input, styles.input]}
        {...FIELD_INPUT_PROPS}
        maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}
        {...(isHidden ? PASSWORD_INPUT_PROPS : getVisibleInputProps(text))}
      />
      <PressableScale
        role="switch"
        aria-label={t('controller.keyboard.hideText')}
        aria-checked={isHidden}
        onPress={() => keyboard.draftStore.setState({ isHidden: !isHidden })}
        style={fieldStyles.accessory}
      >
        <Icon
          name={isHidden ? 'eye-off' : 'eye'}
          size={18}
          color={isHidden ? colors.brand : colors.textSecondary}
        />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: 0 },
  input: { paddingRight: 0 },
});
