import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonList } from '../../components/person/PersonList';
import { PersonSearchField } from '../../components/person/PersonSearchField';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import type { PersonFilter } from '../../domain/directory';
import type { Person } from '../../domain/entities';
import { PERSON_KINDS } from '../../domain/entities';
import { usePeople, usePersonCounts } from '../../hooks/usePeople';

const FILTERS = ['all', ...PERSON_KINDS] as const;

export function PeopleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<PersonFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = { filter, searchText };
  const people = usePeople(query);
  const counts = usePersonCounts();
  const isFiltered = filter !== 'all';
  const hasControls = counts.data?.all !== 0 || isFiltered || searchText !== '';

  const openPerson = useCallback(
    (person: Person) =>
      navigation.navigate('PersonEdit', { personId: person.id }),
    [navigation],
  );

  function addPerson() {
    navigation.navigate('PersonEdit', isFiltered ? { kind: filter } : {});
  }

  function refetchAll() {
    return Promise.all([people.refetch(), counts.refetch()]);
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.people')}
        action={
          <IconButton
            variant="filled"
            icon="add"
            label={t('people.add')}
            onPress={addPerson}
          />
        }
      >
        {hasControls && (
          <>
            <PersonSearchField
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow>
              {FILTERS.map(option => (
                <Chip
                  key={option}
                  label={t(`people.filters.${option}`)}
                  count={counts.data?.[option]}
                  selected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipRow>
          </>
        )}
      </TabHeader>
      <PersonList
        query={query}
        people={{ ...people, refetch: refetchAll }}
        onSelect={openPerson}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('people.empty.title')}
            message={t('people.empty.message')}
          >
            <Button icon="add" label={t('people.add')} onPress={addPerson} />
          </EmptyState>
        }
        noResultsAction={
          isFiltered ? (
            <Button
              variant="secondary"
              label={t('people.noResults.showAll')}
              onPress={() => setFilter('all')}
            />
          ) : (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('people.noResults.add')}
              onPress={() => navigation.navigate('PersonEdit', { searchText })}
            />
          )
        }
      />
    </Screen>
  );
}
