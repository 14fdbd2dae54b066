import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '../theme';
import { MAX_TILE_FONT_SCALE } from './AppText';
import { FIELD_INPUT_PROPS, fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <View style={fieldStyles.frame}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
        {...FIELD_INPUT_PROPS}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      />
      {value !== '' && (
        <PressableScale
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={fieldStyles.accessory}
        >
          <Icon name="x" size={18} color={colors.textSecondary} />
        </PressableScale>
      )}
    </View>
  );
}
