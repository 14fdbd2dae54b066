import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export interface SearchProps {
  searchText: string;
  onClearSearch: () => void;
}

export function NoSearchResults({ searchText, onClearSearch }: SearchProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('games.search.noResultsTitle')}
      message={t('games.search.noResultsMessage', { query: searchText.trim() })}
      action={{ label: t('games.search.showAll'), onPress: onClearSearch }}
    />
  );
}
