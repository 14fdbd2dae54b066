import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RenameSheet } from '../../components/RenameSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTvsStore } from '../../hooks/useTvs';
import type { Tv } from '../../services/tv/tv.types';
import { colors } from '../../theme';
import { MacAddressSheet } from './MacAddressSheet';

interface Props {
  tv: Tv;
  onDelete: () => void;
}

export function TvManagementList({ tv, onDelete }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const renameTv = useTvsStore((state) => state.renameTv);
  const changeEndpoint = useTvsStore((state) => state.changeEndpoint);
  const [openSheet, setOpenSheet] = useState<'rename' | 'macAddress' | 'delete' | null>(null);

  return (
    <>
      <SectionHeader title={t('tv.details.manage')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="edit-2" />}
          title={t('common.rename')}
          onPress={() => setOpenSheet('rename')}
        />
        {/* The other kinds report their MAC addresses themselves. */}
        {tv.kind === 'googletv' && (
          <ListRow
            leading={<IconTile icon="power" />}
            title={t('tv.macAddress.title')}
            subtitle={tv.macAddresses[0] ?? t('tv.macAddress.unknown')}
            onPress={() => setOpenSheet('macAddress')}
          />
        )}
        {tv.kind !== 'cec' && (
          <ListRow
            leading={<IconTile icon="key" color={colors.caution} />}
            title={t('tv.pairAgain')}
            subtitle={t('tv.details.pairAgainHint')}
            onPress={() => navigation.navigate('AddTv', { tvId: tv.id })}
          />
        )}
        <ListRow
          leading={<IconTile icon="trash-2" color={colors.danger} />}
          title={t('common.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'rename' && (
        <RenameSheet
          currentName={tv.name}
          saveName={(name) => renameTv(tv.id, name)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'macAddress' && (
        <MacAddressSheet
          macAddress={tv.macAddresses[0]}
          saveMacAddresses={(macAddresses) => changeEndpoint(tv, { macAddresses })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          icon="trash-2"
          color={colors.danger}
          title={t('tv.delete.title', { name: tv.name })}
          message={t('tv.delete.message')}
          confirmLabel={t('tv.delete.confirm')}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
