import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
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
  const { pollBox } = useAppRuntime();
  const lastSeenText = useLastSeenText(box.id);
  const retry = useMutation({ mutationFn: () => pollBox(box.id) });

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
