import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

interface ConfirmationStep {
  title: string;
  message: string;
  confirmLabel: string;
}

interface Props extends ConfirmationStep {
  icon: IconName;
  color: string;
  isDestructive?: boolean;
  /** A second confirmation, shown after the first. */
  finalStep?: ConfirmationStep;
  /** Called at most once, after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: Props) {
  const { icon, color, isDestructive = false, finalStep, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [isFinalStep, setIsFinalStep] = useState(false);
  // A second event, such as Android's Back, can arrive before the sheet unmounts.
  const isResolvedRef = useRef(false);

  const step = finalStep && isFinalStep ? finalStep : props;
  const hasNextStep = finalStep !== undefined && !isFinalStep;
  const destructiveVariant: ButtonVariant = hasNextStep ? 'dangerTinted' : 'danger';
  useAnnouncement(step.title);

  function resolveConfirmation(isConfirmed: boolean) {
    if (isResolvedRef.current) return;
    isResolvedRef.current = true;
    onClose();
    if (isConfirmed) onConfirm();
  }

  return (
    <Sheet onClose={() => resolveConfirmation(false)}>
      <View style={styles.summary}>
        <IconTile icon={icon} color={color} shape="large" />
        {finalStep && (
          <AppText variant="secondary">
            {t('common.confirmationStep', { stepNumber: hasNextStep ? 1 : 2 })}
          </AppText>
        )}
        <AppText role="heading" variant="heading" isCentered>
          {step.title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {step.message}
        </AppText>
      </View>
      {children}
      <Button
        label={step.confirmLabel}
        variant={isDestructive ? destructiveVariant : 'primary'}
        onPress={() => (hasNextStep ? setIsFinalStep(true) : resolveConfirmation(true))}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={() => resolveConfirmation(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.xs },
});
