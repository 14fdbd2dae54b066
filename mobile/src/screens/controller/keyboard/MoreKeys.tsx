import { FUNCTION_KEYS, type Shortcut, type SpecialKey } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { UpdateAgentNotice } from '../../../components/box/UpdateAgentNotice';
import { EqualColumns } from '../../../components/EqualColumns';
import type { IconName } from '../../../components/Icon';
import { KeyTile } from '../../../components/KeyTile';
import { KEY_GAP_PT } from './KeyCap';
import { SpecialKeyCap } from './SpecialKeyCap';
import { useAvailableKeys, useRemoteKeyboard } from './useRemoteKeyboard';

const SHORTCUTS = [
  { name: 'switchWindow', icon: 'layers', shortcut: { m: ['Alt'], k: 'Tab' } },
  { name: 'closeWindow', icon: 'x-square', shortcut: { m: ['Alt'], k: 'F4' } },
  { name: 'appMenu', icon: 'grid', shortcut: { m: ['Super'] } },
  { name: 'copy', icon: 'copy', shortcut: { m: ['Ctrl'], k: 'c' } },
  { name: 'paste', icon: 'clipboard', shortcut: { m: ['Ctrl'], k: 'v' } },
] as const satisfies { name: string; icon: IconName; shortcut: Shortcut }[];

const KEY_ROWS: SpecialKey[][] = [
  ['Delete', 'Home', 'End', 'PageUp', 'PageDown'],
  FUNCTION_KEYS.slice(0, 6),
  FUNCTION_KEYS.slice(6),
];

/** Shortcuts, navigation keys and function keys, shown instead of the phone's keyboard. */
export function MoreKeys() {
  const { t } = useTranslation();
  const keyboard = useRemoteKeyboard();
  const availableKeys = useAvailableKeys();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.rows}
    >
      {availableKeys === 'basic' && (
        <UpdateAgentNotice message={t('controller.keyboard.needsNewerAgent')} />
      )}
      <EqualColumns gap={KEY_GAP_PT}>
        {SHORTCUTS.map(({ name, icon, shortcut }) => (
          <KeyTile
            key={name}
            icon={icon}
            isTopAligned
            label={t(`controller.keyboard.shortcuts.${name}`)}
            isDisabled={availableKeys !== 'all'}
            onPress={() => keyboard.pressShortcut(shortcut)}
          />
        ))}
      </EqualColumns>
      {KEY_ROWS.map((names) => (
        <EqualColumns key={names[0]} gap={KEY_GAP_PT}>
          {names.map((name) => (
            <SpecialKeyCap key={name} name={name} />
          ))}
        </EqualColumns>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  rows: { gap: KEY_GAP_PT },
});
