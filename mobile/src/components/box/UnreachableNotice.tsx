import { useTranslation } from 'react-i18next';
import { useDeepReset } from '../../hooks/useInputChannel';
import { useLastSeenText } from '../../hooks/useLastSeenText';
import type { Box } from '../../types/box.types';
import { Button } from '../Button';
import { EqualColumns } from '../EqualColumns';
import { NoticeCard } from '../NoticeCard';

interface Props {
  box: Box;
}

export function UnreachableNotice({ box }: Props) {
  const { t } = useTranslation();
  const lastSeenText = useLastSeenText(box.id);
  const retry = useDeepReset();

  return (
    <NoticeCard
      icon="wifi-off"
      title={t('box.unreachable', { name: box.name })}
      message={lastSeenText}
    >
      <EqualColumns>
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          isCompact
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </EqualColumns>
    </NoticeCard>
  );
}
