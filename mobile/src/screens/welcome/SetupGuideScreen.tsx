import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyableCommand } from '../../components/CopyableCommand';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { NumberedStep } from '../../components/NumberedStep';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { listGuideSteps, OPERATING_SYSTEMS, type OperatingSystem } from './setupGuideSteps';

export function SetupGuideScreen({ navigation }: RootScreenProps<'SetupGuide'>) {
  const { t } = useTranslation();
  const [system, setSystem] = useState<OperatingSystem>('steamos');
  const steps = listGuideSteps(system, process.env.EXPO_PUBLIC_AGENT_DOWNLOAD_URL);

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('boxSetup.guide.title')} />
      <ScreenScrollView>
        <SegmentedControl
          segments={OPERATING_SYSTEMS.map((value) => ({
            value,
            label: t(`boxSetup.guide.systems.${value}`),
          }))}
          selectedValue={system}
          onSelect={setSystem}
        />
        <Card style={styles.card}>
          {steps.map(({ id, command }, index) => (
            <Fragment key={id}>
              <NumberedStep
                stepNumber={index + 1}
                title={t(`boxSetup.guide.steps.${id}.title`)}
                message={t(`boxSetup.guide.steps.${id}.message`)}
              />
              {command !== undefined && <CopyableCommand command={command} />}
            </Fragment>
          ))}
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('pairing.method.qr')}
          icon="qr-code"
          onPress={() => navigation.navigate('Pairing', { method: 'qr' })}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
});
