import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { RepeatingKeyTile } from '../../components/RepeatingKeyTile';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { useKeyboardDraft } from './useKeyboardDraft';
import type { InputChannel } from '../../services/input/inputChannel';
import { spacing } from '../../theme';

const KEY_ROWS = [
  [
    { key: 'Esc', icon: 'x', Tile: KeyTile },
    { key: 'Tab', icon: 'chevrons-right', Tile: KeyTile },
    { key: 'Backspace', icon: 'delete', Tile: RepeatingKeyTile },
    { key: 'Enter', icon: 'corner-down-left', Tile: KeyTile },
  ],
  [
    { key: 'ArrowLeft', icon: 'arrow-left', Tile: RepeatingKeyTile },
    { key: 'ArrowUp', icon: 'arrow-up', Tile: RepeatingKeyTile },
    { key: 'ArrowDown', icon: 'arrow-down', Tile: RepeatingKeyTile },
    { key: 'ArrowRight', icon: 'arrow-right', Tile: RepeatingKeyTile },
  ],
] as const;

interface Props {
  channel: InputChannel;
  onClose: () => void;
}

export function KeyboardForm({ channel, onClose }: Props) {
  const { t } = useTranslation();
  const isConnected = useChannelStatus(({ state }) => state === 'connected');
  const draft = useKeyboardDraft(channel);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('controller.keyboard.title')}
        </AppText>
        <TextButton label={t('common.done')} onPress={onClose} />
      </View>
      <TextField
        label={t('controller.keyboard.fieldLabel')}
        value={draft.text}
        hint={isConnected ? undefined : t('controller.keyboard.disconnected')}
        errorMessage={draft.errorMessage}
        isInSheet
        isVerbatim
        // A pasted line break presses Enter on the box, so the field has to show it.
        multiline
        submitBehavior="submit"
        enterKeyHint="send"
        disableFullscreenUI
        onChangeText={draft.changeText}
        onSubmitEditing={draft.sendText}
        style={styles.input}
      />
      <EqualColumns gap={spacing.sm}>
        <Button
          label={t('controller.keyboard.paste')}
          icon="clipboard"
          variant="secondary"
          isCompact
          onPress={draft.pasteText}
        />
        <Button
          label={t('controller.keyboard.send')}
          icon="send"
          isCompact
          isDisabled={!isConnected || draft.text === ''}
          onPress={draft.sendText}
        />
      </EqualColumns>
      <View style={styles.keys}>
        {KEY_ROWS.map((row) => (
          <EqualColumns key={row[0].key} gap={spacing.sm}>
            {row.map(({ key, icon, Tile }) => (
              <Tile
                key={key}
                icon={icon}
                label={t(`controller.keyboard.keys.${key}`)}
                isDisabled={!isConnected}
                onPress={() => draft.pressKey(key)}
              />
            ))}
          </EqualColumns>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  input: { maxHeight: 104 },
  keys: { gap: spacing.sm },
});
