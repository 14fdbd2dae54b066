import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { StepRow } from '../../components/StepRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLinkedTv } from '../../hooks/useTvs';
import type { CheckId, CheckResult } from '../../services/diagnosis/diagnosis.types';
import { useResultValues } from './useResultValues';

const CHECK_ICONS: Record<CheckId, IconName> = {
  box: 'monitor',
  tvPower: 'tv',
  tvInput: 'log-in',
  connector: 'link',
  session: 'layout',
  steam: 'disc',
  disk: 'hard-drive',
  audioService: 'volume-2',
  audioOutput: 'speaker',
  boxVolume: 'volume-2',
  tvVolume: 'volume-2',
};
const TV_SETUP_REASONS = ['no_tv', 'tv_unpaired', 'tv_inaccessible', 'no_linked_input'];

interface Props {
  checkId: CheckId;
  result: CheckResult;
  /** Shows the explanation and the fix of this check's failure. */
  onSelectFailure?: () => void;
}

export function CheckRow({ checkId, result, onSelectFailure }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tv = useLinkedTv();
  const values = useResultValues(result);
  const titleKey = result.status === 'passed' ? 'passed' : 'name';

  function getSubtitle(): string {
    switch (result.status) {
      case 'running':
        return t('diagnosis.checking');
      case 'passed':
        return t(`diagnosis.checks.${checkId}.detail`, values);
      case 'unknown':
        return t(`diagnosis.unknown.${result.reason}`, values);
      case 'failed':
        return t(`diagnosis.causes.${result.cause}.detail`, values);
    }
  }

  function openTvSettings() {
    if (tv) navigation.navigate('TvDetails', { tvId: tv.id });
    else navigation.navigate('TvList');
  }

  const needsTvSetup = result.status === 'unknown' && TV_SETUP_REASONS.includes(result.reason);
  return (
    <StepRow
      status={result.status}
      icon={CHECK_ICONS[checkId]}
      title={t(`diagnosis.checks.${checkId}.${titleKey}`, values)}
      subtitle={getSubtitle()}
      onPress={needsTvSetup ? openTvSettings : onSelectFailure}
    />
  );
}
