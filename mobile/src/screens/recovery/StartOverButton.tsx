import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CautionText } from '../../components/CautionText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';

interface Props {
  /** Called after the user has confirmed. A rejection is shown above the button. */
  onStartOver: () => Promise<void>;
}

export function StartOverButton({ onStartOver }: Props) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'idle' | 'confirming' | 'failed'>('idle');
  return (
    <>
      <CautionText message={stage === 'failed' ? t('recovery.startOver.failed') : null} />
      <Button
        label={t('recovery.startOver.label')}
        variant="secondary"
        onPress={() => setStage('confirming')}
      />
      {stage === 'confirming' && (
        <ConfirmSheet
          icon="life-buoy"
          color={colors.danger}
          isDestructive
          title={t('recovery.startOver.title')}
          message={t('recovery.startOver.message')}
          confirmLabel={t('recovery.startOver.confirm')}
          onConfirm={() => void onStartOver().catch(() => setStage('failed'))}
          onClose={() => setStage('idle')}
        />
      )}
    </>
  );
}
