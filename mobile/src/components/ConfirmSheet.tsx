import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { SheetSummary } from './SheetSummary';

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
      <SheetSummary
        icon={icon}
        color={color}
        caption={finalStep && t('common.confirmationStep', { stepNumber: hasNextStep ? 1 : 2 })}
        title={step.title}
        message={step.message}
      />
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
