import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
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
      <KeyboardNotice isExpanded={isExpanded} />
      <OpenLinkButton />
      <KeyBar isExpanded={isExpanded} onToggleExpanded={toggleExpanded} />
      <DraftRow onFocus={() => setIsExpanded(false)} />
      {isExpanded && <MoreKeys />}
    </View>
  );
}

interface ButtonProps {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

export function KeyboardButton({ isOpen, onChange }: ButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isOpen ? 'x' : 'keyboard'}
      label={t(isOpen ? 'controller.keyboard.close' : 'controller.keyboard.title')}
      onPress={() => onChange(!isOpen)}
    />
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, gap: spacing.sm },
  sideDock: { width: '58%', maxWidth: sizes.formMaxWidth, justifyContent: 'flex-end' },
});
