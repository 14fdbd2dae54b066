import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';

interface Props {
  cause: 'noServices' | 'notWatched';
  name?: string;
  onPress: () => void;
}

export function WatchUnitPrompt({ cause, name, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <BoxStatusBanner />
      <EmptyState
        icon="eye"
        title={t(`logs.${cause}.title`, { name })}
        message={t(`logs.${cause}.message`)}
        action={{ label: t(`logs.${cause}.action`), onPress }}
      />
    </ScreenScrollView>
  );
}
