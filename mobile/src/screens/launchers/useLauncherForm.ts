import type { Launcher } from '@armrest/shared';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { validateLauncher, type LauncherErrors } from '../../services/launchers/validateLauncher';
import type { CustomLauncher } from '../../types/game.types';
import { useLauncherMutations } from './useLaunchers';

/** The state of the launcher editor. Without `savedLauncher` it creates one. */
export function useLauncherForm(savedLauncher: CustomLauncher | undefined) {
  // The id is fixed when the form opens, so a double tap on Save writes one row.
  const [initialDraft] = useState(
    () => savedLauncher ?? { id: createUuid(), label: '', command: '' },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [suggestedLabel, setSuggestedLabel] = useState('');
  const [errors, setErrors] = useState<LauncherErrors>({});
  const { saveMutation, deleteMutation } = useLauncherMutations();

  function getFieldProps(fieldName: keyof Launcher) {
    return {
      value: draft[fieldName],
      errorMessage: errors[fieldName],
      onChangeText: (text: string) => {
        setDraft({ ...draft, [fieldName]: text });
        setErrors({ ...errors, [fieldName]: undefined });
      },
    };
  }

  /** Keeps a label that the user typed. */
  function applySuggestion({ label, command }: Launcher) {
    const hasTypedLabel = draft.label.trim() !== '' && draft.label !== suggestedLabel;
    setDraft({ ...draft, label: hasTypedLabel ? draft.label : label, command });
    setSuggestedLabel(label);
    setErrors({});
  }

  function saveLauncher() {
    const result = validateLauncher(draft);
    if (result.isValid) saveMutation.mutate({ ...result.launcher, id: draft.id });
    else setErrors(result.errors);
  }

  return {
    command: draft.command,
    hasChanges: draft.label !== initialDraft.label || draft.command !== initialDraft.command,
    isFinished: saveMutation.isSuccess || deleteMutation.isSuccess,
    getFieldProps,
    applySuggestion,
    saveLauncher,
    deleteLauncher: () => deleteMutation.mutate(draft.id),
  };
}
