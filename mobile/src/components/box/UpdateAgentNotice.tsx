import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Button } from '../Button';
import { NoticeCard } from '../NoticeCard';
import { UpdateAgentSheet } from './UpdateAgentSheet';

interface Props {
  /** One sentence that names the feature that needs a newer agent. */
  message: string;
}

/** Replaces a feature for which `useHasCapability` is false, and leads to the upgrade steps. */
export function UpdateAgentNotice({ message }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <NoticeCard
      icon="download"
      color={colors.brand}
      title={t('updateAgent.title')}
      message={message}
    >
      <Button
        label={t('updateAgent.showSteps')}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <UpdateAgentSheet onClose={() => setIsSheetOpen(false)} />}
    </NoticeCard>
  );
}
