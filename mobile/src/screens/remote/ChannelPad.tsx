import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { PressableScale } from '../../components/PressableScale';
import { radii, spacing } from '../../theme';
import { keyStyles } from './keyStyles';
import type { TvKeyProps } from './remote.types';
import { buildTvKeys } from './tvKeys';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
] as const;

export function ChannelPad(keyProps: TvKeyProps) {
  const { isDisabled, onKeyPress } = keyProps;

  function renderDigit(digit: (typeof DIGIT_ROWS)[number][number] | 0) {
    return (
      <PressableScale
        key={digit}
        isRepeatable
        disabled={isDisabled}
        onPress={() => onKeyPress(`digit${digit}`)}
        style={[
          keyStyles.surface,
          keyStyles.centered,
          styles.digit,
          isDisabled && keyStyles.disabled,
        ]}
      >
        <AppText variant="heading">{digit}</AppText>
      </PressableScale>
    );
  }

  function renderTiles(keys: Parameters<typeof buildTvKeys>[0]) {
    return buildTvKeys(keys, keyProps).map((key) => (
      <KeyTile key={key.label} {...key} isDisabled={isDisabled} />
    ));
  }

  return (
    <View style={styles.pad}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <EqualColumns key={digits[0]} gap={spacing.sm}>
            {digits.map(renderDigit)}
          </EqualColumns>
        ))}
        <EqualColumns gap={spacing.sm}>
          {renderTiles(['info'])}
          {renderDigit(0)}
          {renderTiles(['ok'])}
        </EqualColumns>
      </View>
      <View style={styles.channelKeys}>{renderTiles(['channelUp', 'channelDown'])}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: spacing.sm },
  digits: { flex: 3, gap: spacing.sm },
  digit: { flexGrow: 1, minHeight: 56, borderRadius: radii.control },
  channelKeys: { flex: 1, gap: spacing.sm },
});
