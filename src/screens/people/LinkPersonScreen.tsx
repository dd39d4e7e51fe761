import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonList } from '../../components/person/PersonList';
import { PersonSearchField } from '../../components/person/PersonSearchField';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { Person } from '../../domain/entities';
import { usePeople } from '../../hooks/usePeople';
import { useLinkedPeople, useLinkPerson } from '../../hooks/useProjectPeople';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { RoleDialog } from './RoleDialog';

export function LinkPersonScreen({ route }: ScreenProps<'LinkPerson'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedPerson, setSelectedPerson] = useState<Person>();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const query = { filter: 'all', searchText } as const;
  const people = usePeople(query);
  const linkedPeople = useLinkedPeople(projectId);
  const linkPerson = useLinkPerson();

  const openRoleDialog = useCallback((person: Person) => {
    setSelectedPerson(person);
    setIsDialogVisible(true);
  }, []);

  function addPerson() {
    navigation.navigate('PersonEdit', { projectId, searchText });
  }

  function leaveIfLinked() {
    if (linkPerson.isSuccess) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <StackHeader title={t('people.link.title')} onBack={navigation.goBack} />
      <View style={styles.search}>
        <PersonSearchField value={searchText} onChangeText={setSearchText} />
      </View>
      {linkedPeople.data ? (
        <PersonList
          query={query}
          people={people}
          linkedPeople={linkedPeople.data}
          onSelect={openRoleDialog}
          emptyState={
            <EmptyState
              icon="people-outline"
              title={t('people.empty.title')}
              message={t('people.empty.message')}
            />
          }
          noResultsAction={
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('people.noResults.add')}
              onPress={addPerson}
            />
          }
        />
      ) : (
        <QueryFallback
          query={linkedPeople}
          skeleton={<ListSkeleton shape="row" />}
        />
      )}
      <Footer>
        <Button
          icon="add"
          label={t('people.link.addNew')}
          onPress={addPerson}
        />
      </Footer>
      {selectedPerson && (
        <RoleDialog
          visible={isDialogVisible}
          personName={selectedPerson.name}
          initialRole={null}
          confirmLabel={t('people.link.confirm')}
          onSave={role =>
            linkPerson.mutateAsync({
              projectId,
              personId: selectedPerson.id,
              role,
            })
          }
          onClose={() => setIsDialogVisible(false)}
          onClosed={leaveIfLinked}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
