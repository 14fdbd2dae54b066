import { modifierSchema, type SpecialKey } from '@armrest/shared';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EqualColumns } from '../../../components/EqualColumns';
import { applyOpacity, colors, sizes, spacing } from '../../../theme';
import { KEY_GAP_PT, KeyCap } from './KeyCap';
import { ARROW_KEYS, SpecialKeyCap } from './SpecialKeyCap';
import { useAvailableKeys, useKeyboardDraft, useRemoteKeyboard } from './useRemoteKeyboard';

const TWO_ROW_MIN_WIDTH_PT = 360;
const TWO_ROW_MIN_HEIGHT_PT = 640;
const FIRST_ROW_KEY_COUNT = 7;
// The fade shows that the row continues.
const FADE_COLORS = [applyOpacity(colors.panel, 0), colors.panel] as const;
const FADE_WIDTH_PT = 20;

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
        <View style={styles.scrollingKeys}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.row, styles.scrollContent]}
          >
            {modifierKeys}
            {renderKeys('Esc', 'Tab', ...ARROW_KEYS)}
          </ScrollView>
          <LinearGradient colors={FADE_COLORS} start={[0, 0]} end={[1, 0]} style={styles.fade} />
        </View>
        {renderKeys('Backspace', 'Enter')}
        {moreKey}
      </View>
    );
  }

  const spareWidth = width - 2 * spacing.gutter - FIRST_ROW_KEY_COUNT * sizes.touchTarget;
  return (
    <View style={styles.rows}>
      <EqualColumns gap={Math.min(KEY_GAP_PT, spareWidth / (FIRST_ROW_KEY_COUNT - 1))}>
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
  scrollingKeys: { flex: 1 },
  scrollContent: { paddingRight: FADE_WIDTH_PT },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH_PT,
    pointerEvents: 'none',
  },
});
