import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ToastSlot } from '../../../components/toast/ToastSlot';
import { sizes, spacing } from '../../../theme';
import { DraftRow } from './DraftRow';
import { KeyBar } from './KeyBar';
import { KeyboardNotice } from './KeyboardNotice';
import { MoreKeys } from './MoreKeys';
import { OpenLinkButton } from './OpenLinkButton';

interface Props {
  /** For a parent that lays the dock out beside the trackpad instead of below it. */
  isBesideSurface?: boolean;
}

/** Part of the screen's layout, not a modal sheet, so that the trackpad keeps taking touches. */
export function KeyboardDock({ isBesideSurface = false }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleExpanded() {
    if (!isExpanded) Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={[styles.dock, isBesideSurface && styles.sideDock]}>
      <ToastSlot placement="keyboard" lineCount={2} />
      <KeyboardNotice />
      <OpenLinkButton />
      <KeyBar isExpanded={isExpanded} onToggleExpanded={toggleExpanded} />
      <DraftRow onFocus={() => setIsExpanded(false)} />
      {isExpanded && <MoreKeys />}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, gap: spacing.sm },
  sideDock: { width: '58%', maxWidth: sizes.formMaxWidth, justifyContent: 'flex-end' },
});
