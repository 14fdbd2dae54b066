import { nativeBuildVersion } from 'expo-application';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';

const SECTIONS = [
  {
    sectionName: 'privacy',
    color: colors.positive,
    notices: [
      { name: 'noAccount', icon: 'at-sign' },
      { name: 'noTracking', icon: 'eye-off' },
      { name: 'noCloud', icon: 'cloud-off' },
    ],
  },
  {
    sectionName: 'source',
    color: colors.brand,
    notices: [
      { name: 'appSource', icon: 'code' },
      { name: 'agentSource', icon: 'terminal' },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const versionText = joinDetails([
    t('settings.about.version', { version }),
    nativeBuildVersion && t('settings.about.build', { build: nativeBuildVersion }),
  ]);

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <HeroHeading
          graphic={<AppLogo size={72} />}
          title={t('common.appName')}
          message={versionText}
        />
        {SECTIONS.map(({ sectionName, color, notices }) => (
          <Fragment key={sectionName}>
            <SectionHeader title={t(`settings.about.${sectionName}`)} />
            <ListGroup>
              {notices.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} color={color} />}
                  title={t(`settings.about.${name}.title`)}
                  subtitle={t(`settings.about.${name}.summary`)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
