import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLauncherForm } from './useLauncherForm';
import { useCustomLaunchers } from './useLaunchers';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CustomLauncher } from '../../types/game.types';
import type { RootScreenProps } from '../../types/navigation.types';
import { DeleteLauncherButton } from './DeleteLauncherButton';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { LauncherSuggestions } from './LauncherSuggestions';

export function LauncherEditorScreen({ route }: RootScreenProps<'LauncherEditor'>) {
  const { data: launchers, isPending } = useCustomLaunchers();
  const savedLauncher = launchers?.find(({ id }) => id === route.params?.launcherId);
  return (
    <ScreenFrame isNarrow>
      {!isPending && <LauncherForm savedLauncher={savedLauncher} />}
    </ScreenFrame>
  );
}

function LauncherForm({ savedLauncher }: { savedLauncher: CustomLauncher | undefined }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const box = useActiveBox();
  const form = useLauncherForm(savedLauncher);

  // Navigating from an effect ensures that `DiscardChangesGuard` has been disabled by then.
  useEffect(() => {
    if (form.isFinished) navigation.goBack();
  }, [form.isFinished, navigation]);

  return (
    <>
      <StackHeader title={t(savedLauncher ? 'launchers.editTitle' : 'launchers.newTitle')}>
        {savedLauncher && (
          <DeleteLauncherButton name={savedLauncher.label} onDelete={form.deleteLauncher} />
        )}
      </StackHeader>
      <ScreenScrollView>
        <TextField
          label={t('common.name.label')}
          enterKeyHint="done"
          {...form.getFieldProps('label')}
        />
        <TextField
          label={t('launchers.command.label')}
          hint={t('launchers.command.hint')}
          isVerbatim
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          {...form.getFieldProps('command')}
        />
        <Button label={t('common.save')} onPress={form.saveLauncher} />
        <SectionHeader title={t('launchers.suggestions.title', { name: box.name })} />
        <LauncherSuggestions currentCommand={form.command} onSelect={form.applySuggestion} />
      </ScreenScrollView>
      <DiscardChangesGuard hasUnsavedChanges={form.hasChanges && !form.isFinished} />
    </>
  );
}
