import type { BoxAction } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsActionPending } from '../../hooks/useActions';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { colors } from '../../theme';
import { ACTION_ICONS, DANGER_COLORS } from './actionAppearance';
import { ActionProgress } from './ActionProgress';
import { useWakeSupport } from './useWakeSupport';

interface Props {
  action: BoxAction;
  /** Selected by a long-press. */
  returnToDesktopAction?: BoxAction;
  onSelect: (action: BoxAction) => void;
}

export function ActionRow({ action, returnToDesktopAction, onSelect }: Props) {
  const { t } = useTranslation();
  const { id, danger, isSupported, unsupportedReason, versionChange } = action;
  const isEnabled = useIsBoxAvailable() && isSupported;
  const isPending = useIsActionPending(id);
  const wakeSupport = useWakeSupport();

  function getSubtitle(): string {
    if (isPending) return t('actions.progress');
    if (!isSupported) return t(`actions.unsupported.${unsupportedReason ?? 'unknown'}`);
    if (id === 'suspend' && wakeSupport) return t(`wake.sleepSummary.${wakeSupport}`);
    if (versionChange?.isTargetSelected) return t('actions.roll-back-os.selected', versionChange);
    return returnToDesktopAction
      ? t('actions.returnToDesktopHint')
      : t(`actions.${id}.summary`, { ...versionChange });
  }

  const title = t(`actions.${id}.title`);
  const subtitle = getSubtitle();
  const color = isEnabled ? DANGER_COLORS[danger] : colors.textSecondary;
  const longPressProps = isEnabled &&
    returnToDesktopAction && {
      onLongPress: () => onSelect(returnToDesktopAction),
      accessibilityActions: [{ name: 'returnToDesktop', label: t('actions.returnToDesktop') }],
      onAccessibilityAction: () => onSelect(returnToDesktopAction),
    };

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-busy={isPending}
      leading={<IconTile icon={ACTION_ICONS[id]} color={color} />}
      trailing={isPending ? <ActionProgress actionId={id} /> : undefined}
      isDisabled={!isEnabled || isPending}
      onPress={() => onSelect(action)}
      {...longPressProps}
    />
  );
}
