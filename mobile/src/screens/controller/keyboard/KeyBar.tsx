import { modifierSchema, type SpecialKey } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EqualColumns } from '../../../components/EqualColumns';
import { KEY_GAP_PT, KeyCap } from './KeyCap';
import { ARROW_KEYS, SpecialKeyCap } from './SpecialKeyCap';
import { useAvailableKeys, useKeyboardDraft, useRemoteKeyboard } from './useRemoteKeyboard';

const TWO_ROW_MIN_WIDTH_PT = 375;
const TWO_ROW_MIN_HEIGHT_PT = 640;

interface Props {
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

function renderKeys(...names: SpecialKey[]) {
  return names.map((name) => <SpecialKeyCap key={name} name={name} />);
}

/** The keys that a phone's keyboard lacks. In a small window they form one row that scrolls. */
export function KeyBar({ isExpanded, onToggleExpanded }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const keyboard = useRemoteKeyboard();
  const activeModifiers = useKeyboardDraft((draft) => draft.modifiers);
  const hasAllKeys = useAvailableKeys() === 'all';

  const modifierKeys = modifierSchema.options.map((modifier) => (
    <KeyCap
      key={modifier}
      label={t(`controller.keyboard.keys.${modifier}`)}
      isOn={activeModifiers.includes(modifier)}
      isDisabled={!hasAllKeys}
      onPress={() => keyboard.toggleModifier(modifier)}
    />
  ));
  const moreKey = (
    <KeyCap
      label={t('controller.keyboard.moreKeys')}
      icon="more-horizontal"
      isOn={isExpanded}
      onPress={onToggleExpanded}
    />
  );

  if (width < TWO_ROW_MIN_WIDTH_PT || height < TWO_ROW_MIN_HEIGHT_PT) {
    return (
      <View style={styles.row}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {modifierKeys}
          {renderKeys('Esc', 'Tab', ...ARROW_KEYS)}
        </ScrollView>
        {renderKeys('Backspace', 'Enter')}
        {moreKey}
      </View>
    );
  }
  return (
    <View style={styles.rows}>
      <EqualColumns gap={KEY_GAP_PT}>
        {modifierKeys}
        {renderKeys('Esc', 'Tab')}
        {moreKey}
      </EqualColumns>
      <EqualColumns gap={KEY_GAP_PT}>
        {renderKeys(...ARROW_KEYS, 'Backspace', 'Enter')}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP_PT },
  rows: { gap: KEY_GAP_PT },
});
