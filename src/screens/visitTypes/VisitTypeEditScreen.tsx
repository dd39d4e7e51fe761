import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useVisitType } from '../../hooks/useVisitTypes';
import type { ScreenProps } from '../../navigation/routes';
import { VisitTypeForm } from './VisitTypeForm';

export function VisitTypeEditScreen({ route }: ScreenProps<'VisitTypeEdit'>) {
  const { visitTypeId, projectId, carriesOverIssues = true } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader
        title={t(
          visitTypeId ? 'visitTypes.editor.title' : 'visitTypes.newType',
        )}
        onBack={navigation.goBack}
      />
      {visitTypeId ? (
        <StoredTypeForm visitTypeId={visitTypeId} />
      ) : (
        <VisitTypeForm
          firstVisit={projectId ? { projectId, carriesOverIssues } : undefined}
        />
      )}
    </Screen>
  );
}

function StoredTypeForm({ visitTypeId }: { visitTypeId: string }) {
  const navigation = useNavigation();
  const typeQuery = useVisitType(visitTypeId);
  return typeQuery.data ? (
    <VisitTypeForm visitType={typeQuery.data} />
  ) : (
    <QueryFallback
      query={typeQuery}
      skeleton={<ListSkeleton shape="row" />}
      onBack={navigation.goBack}
    />
  );
}
