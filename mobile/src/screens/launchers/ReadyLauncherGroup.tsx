import type { Launcher } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../theme';
import { useLauncherMutations } from './useLaunchers';

/** The programs that the box already has. A tap saves one as a launcher. */
export function ReadyLauncherGroup({ launchers }: { launchers: readonly Launcher[] }) {
  const { t } = useTranslation();
  const { saveMutation } = useLauncherMutations();
  if (launchers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('launchers.ready.title')} />
      <ListGroup>
        {launchers.map(({ label, command }) => (
          <ListRow
            key={command}
            aria-label={t('launchers.ready.addItem', { name: label })}
            title={label}
            subtitle={command}
            subtitleVariant="mono"
            subtitleLineLimit={1}
            leading={<IconTile icon="plus" color={colors.violet} />}
            trailing={
              <AppText variant="label" color={colors.brand}>
                {t('launchers.ready.add')}
              </AppText>
            }
            isDisabled={saveMutation.isPending}
            onPress={() => saveMutation.mutate({ id: createUuid(), label, command })}
          />
        ))}
      </ListGroup>
    </>
  );
}
