import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { usePersonWithProjects } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { NewPersonForm } from './NewPersonForm';
import { StoredPersonForm } from './StoredPersonForm';

export function PersonEditScreen({ route }: ScreenProps<'PersonEdit'>) {
  const { personId, ...newPersonProps } = route.params;
  return (
    <Screen>
      {personId === undefined ? (
        <NewPersonForm {...newPersonProps} />
      ) : (
        <StoredPersonLoader personId={personId} />
      )}
    </Screen>
  );
}

function StoredPersonLoader({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePersonWithProjects(personId);
  if (query.data) {
    return <StoredPersonForm {...query.data} />;
  }
  return (
    <>
      <StackHeader
        title={t('people.form.editTitle')}
        onBack={navigation.goBack}
      />
      <QueryFallback
        query={query}
        skeleton={<ListSkeleton />}
        onBack={navigation.goBack}
      />
    </>
  );
}
