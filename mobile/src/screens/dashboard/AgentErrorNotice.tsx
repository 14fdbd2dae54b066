import { AGENT_UNIT } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { NoticeCard } from '../../components/NoticeCard';
import { useDeepReset } from '../../hooks/useInputChannel';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { describeError } from '../../services/agent/describeError';

interface Props {
  boxId: string;
}

/** Only the readings are missing, so the other tabs stay usable and show no banner. */
export function AgentErrorNotice({ boxId }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const retry = useDeepReset();
  const cause = useLiveState(boxId, ({ lastFailure }) => describeError(lastFailure?.error));

  return (
    <NoticeCard icon="alert-triangle" title={t('box.agent_error.title')} message={cause}>
      <EqualColumns>
        <Button
          label={t('common.retry')}
          isCompact
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
        <Button
          label={t('box.agent_error.openLog')}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('BoxTabs', { screen: 'Logs', params: { unit: AGENT_UNIT } })
          }
        />
      </EqualColumns>
    </NoticeCard>
  );
}
