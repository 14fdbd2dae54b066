import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BoxStatusBanner } from '../../components/box/BoxStatusBanner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useDeepReset } from '../../hooks/useInputChannel';
import type { RootScreenProps } from '../../types/navigation.types';
import { ControllerReadinessRow, TvReadinessRow, WakeReadinessRow } from './ReadinessRows';

export function ReadinessScreen({ navigation }: RootScreenProps<'Readiness'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const queryClient = useQueryClient();
  const deepReset = useDeepReset();

  function repeatChecks() {
    // The reset cancels pending requests, so the queries are repeated after it.
    deepReset.mutate(undefined, {
      onSuccess: () => void queryClient.invalidateQueries({ queryKey: [box.id] }),
    });
  }

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('boxSetup.readiness.title')}>
        <IconButton icon="refresh-cw" label={t('common.checkAgain')} onPress={repeatChecks} />
      </StackHeader>
      <ScreenScrollView>
        <BoxStatusBanner />
        <SectionHeader title={box.name} />
        <ListGroup>
          <ControllerReadinessRow />
          <WakeReadinessRow />
          <TvReadinessRow />
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('pairing.name.submit')}
          onPress={() => navigation.popTo('BoxTabs', { screen: 'Dashboard' })}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
