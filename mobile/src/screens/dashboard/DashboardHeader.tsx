import { useTranslation } from 'react-i18next';
import { BoxHeader } from '../../components/box/BoxHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { colors } from '../../theme';
import { ConnectionSummary } from './ConnectionSummary';
import { useBoxHealth } from './useBoxHealth';

export function DashboardHeader() {
  const { t } = useTranslation();
  const { id, name } = useActiveBox();
  const { verdict, failedUnits } = useBoxHealth();

  if (verdict.status !== 'failed' && failedUnits.length === 0) {
    return <BoxHeader title={name} subtitle={<ConnectionSummary boxId={id} />} />;
  }
  return (
    <BoxHeader
      title={name}
      subtitle={t('dashboard.needsAttention')}
      indicatorColor={colors.danger}
    />
  );
}
