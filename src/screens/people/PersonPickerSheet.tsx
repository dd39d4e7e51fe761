import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonList } from '../../components/person/PersonList';
import { PersonSearchField } from '../../components/person/PersonSearchField';
import { EmptyState } from '../../components/ui/EmptyState';
import { Sheet } from '../../components/ui/Sheet';
import type { Person } from '../../domain/entities';
import { usePeople } from '../../hooks/usePeople';
import { spacing } from '../../theme/tokens';

interface PersonPickerSheetProps {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  onSelect: (person: Person) => void;
}

export function PersonPickerSheet({
  visible,
  onClose,
  onSelect,
}: PersonPickerSheetProps) {
  const { t } = useTranslation();
  const selectPerson = useCallback(
    (person: Person) => {
      onSelect(person);
      onClose();
    },
    [onSelect, onClose],
  );

  return (
    <Sheet
      fullHeight
      scrollable={false}
      visible={visible}
      title={t('people.picker.title')}
      onClose={onClose}
    >
      <SearchableDirectory onSelect={selectPerson} />
    </Sheet>
  );
}

/** A sheet mounts its content only while open, so nothing is read before that and each search starts empty. */
function SearchableDirectory({
  onSelect,
}: Pick<PersonPickerSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = { filter: 'all', searchText } as const;
  const people = usePeople(query);

  return (
    <>
      <PersonSearchField value={searchText} onChangeText={setSearchText} />
      <View style={styles.list}>
        <PersonList
          query={query}
          people={people}
          onSelect={onSelect}
          emptyState={
            <EmptyState
              icon="people-outline"
              title={t('people.empty.title')}
              message={t('people.picker.emptyMessage')}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The list has its own padding, which replaces the sheet's.
  list: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
