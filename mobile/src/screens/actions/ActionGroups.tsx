import type { BoxAction } from '@armrest/shared';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import {
  findReturnToDesktopAction,
  groupActionsByDanger,
  PLACEHOLDER_ACTIONS,
} from '../../services/actions/actionRules';
import { spacing } from '../../theme';
import { ActionRow } from './ActionRow';

interface Props {
  actions: BoxAction[];
  onSelect: (action: BoxAction) => void;
}

export function ActionGroups({ actions, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {groupActionsByDanger(actions).map((group) => (
        <Fragment key={group.danger}>
          <SectionHeader title={t(`actions.danger.${group.danger}`)} />
          <ListGroup>
            {group.actions.map((action) => (
              <ActionRow
                key={action.id}
                action={action}
                returnToDesktopAction={
                  action.id === 'open-big-picture' ? findReturnToDesktopAction(actions) : undefined
                }
                onSelect={onSelect}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}

export function ActionGroupsSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup style={styles.skeleton}>
      {groupActionsByDanger(PLACEHOLDER_ACTIONS).map(({ danger, actions }) => (
        <Fragment key={danger}>
          <SectionHeader title={t(`actions.danger.${danger}`)} />
          <SkeletonRows rowCount={actions.length} />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
});
