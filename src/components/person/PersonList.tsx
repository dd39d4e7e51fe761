import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { PersonQuery } from '../../domain/directory';
import type { Person } from '../../domain/entities';
import { PAGE_SIZE } from '../../domain/paging';
import { normalizeSearchText } from '../../domain/text';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryFallback } from '../ui/QueryFallback';
import { useScrollReset } from '../ui/useScrollReset';
import { PersonRow } from './PersonRow';

interface PersonListProps {
  query: PersonQuery;
  people: {
    data: Person[] | undefined;
    error: unknown;
    isPlaceholderData: boolean;
    refetch: () => unknown;
    loadNextPage: () => void;
  };
  linkedPeople?: readonly Person[];
  /** Shown when the directory itself is empty. */
  emptyState: ReactElement;
  noResultsAction?: ReactNode;
  /** Must be stable between renders, or every row renders on each keystroke. */
  onSelect: (person: Person) => void;
}

/** The directory with its loading, error, empty and no-results states. */
export function PersonList({
  query: { filter, searchText },
  people,
  linkedPeople,
  emptyState,
  noResultsAction,
  onSelect,
}: PersonListProps) {
  const { t } = useTranslation();
  const listRef = useScrollReset<Person>(`${filter}:${searchText}`);

  const skeleton = <ListSkeleton shape="row" count={6} />;
  if (!people.data) {
    return <QueryFallback query={people} skeleton={skeleton} />;
  }
  // Placeholder data is the previous search's, and says nothing about the whole directory.
  const isWholeDirectory =
    filter === 'all' &&
    normalizeSearchText(searchText) === '' &&
    !people.isPlaceholderData;
  if (isWholeDirectory && people.data.length === 0) {
    return emptyState;
  }

  const linkedIds = new Set(linkedPeople?.map(person => person.id));
  return (
    <FlatList
      ref={listRef}
      testID="person-list"
      data={people.data}
      keyExtractor={person => person.id}
      renderItem={({ item }) => (
        <PersonRow
          person={item}
          isLinked={linkedIds.has(item.id)}
          onPress={onSelect}
        />
      )}
      initialNumToRender={PAGE_SIZE}
      onEndReached={people.loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[layout.content, styles.rows]}
      ListEmptyComponent={
        // Compact, so that it stays above the keyboard.
        <EmptyState
          compact
          icon="search"
          title={t('people.noResults.title')}
          message={t(
            filter === 'all'
              ? 'people.noResults.message'
              : 'people.noResults.filteredMessage',
          )}
        >
          {noResultsAction}
        </EmptyState>
      }
      ListFooterComponent={
        people.error ? (
          <QueryFallback compact query={people} skeleton={null} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
