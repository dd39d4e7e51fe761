import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LinkedProject } from '../../domain/directory';
import { joinDetails } from '../../i18n/bidi';
import { layout } from '../../theme/layout';
import { EmptySection } from '../ui/EmptySection';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ExpandableGroup } from './ExpandableGroup';

interface PersonProjectsProps {
  projects: readonly LinkedProject[];
  onOpenProject: (projectId: string) => void;
}

export function PersonProjects({
  projects,
  onOpenProject,
}: PersonProjectsProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <SectionHeader
        title={t('common.tabs.projects')}
        detail={projects.length || undefined}
      />
      {projects.length === 0 ? (
        <EmptySection
          icon="briefcase-outline"
          message={t('people.form.noProjects')}
        />
      ) : (
        <ExpandableGroup
          items={projects}
          renderRow={({ id, name, role, status }) => (
            <ListRow
              key={id}
              icon="briefcase-outline"
              numberOfLines={2}
              title={name}
              subtitle={joinDetails([role, t(`common.status.${status}`)])}
              onPress={() => onOpenProject(id)}
            />
          )}
        />
      )}
    </View>
  );
}
