import type { BoxAction } from '@armrest/shared';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponsiveColumns } from '../../components/layout/ResponsiveColumns';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import {
  DANGER_LEVELS,
  findReturnToDesktopAction,
  groupActionsByDanger,
} from '../../services/actions/actionRules';
import { ActionRow } from './ActionRow';

interface Props {
  actions: BoxAction[];
  onSelect: (action: BoxAction) => void;
}

export function ActionGroups({ actions, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <ResponsiveColumns>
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
    </ResponsiveColumns>
  );
}

export function ActionGroupsSkeleton() {
  const { t } = useTranslation();
  return (
    <SkeletonGroup>
      <ResponsiveColumns>
        {DANGER_LEVELS.map((danger) => (
          <Fragment key={danger}>
            <SectionHeader title={t(`actions.danger.${danger}`)} />
            <SkeletonRows rowCount={2} />
          </Fragment>
        ))}
      </ResponsiveColumns>
    </SkeletonGroup>
  );
}
