import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useEditableProject } from '../../hooks/useProject';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectForm } from './ProjectForm';

function StoredProjectForm({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const query = useEditableProject(projectId);
  return query.data ? (
    <ProjectForm stored={query.data} />
  ) : (
    <QueryFallback
      query={query}
      skeleton={<DetailSkeleton />}
      onBack={navigation.goBack}
    />
  );
}

export function ProjectEditScreen({ route }: ScreenProps<'ProjectEdit'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = route.params;
  return (
    <Screen>
      <StackHeader
        title={t(projectId ? 'projects.form.editTitle' : 'projects.list.add')}
        onBack={navigation.goBack}
      />
      {projectId ? (
        <StoredProjectForm projectId={projectId} />
      ) : (
        <ProjectForm />
      )}
    </Screen>
  );
}
