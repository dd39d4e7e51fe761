import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { Project } from '../../domain/entities';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteProject } from '../../hooks/useProject';
import { isolateText } from '../../i18n/bidi';
import { formatList } from '../../i18n/formatText';

const CONTENT_KINDS = ['visits', 'photos', 'signatures'] as const;

export interface StoredProject {
  project: Project;
  contentCounts: Record<(typeof CONTENT_KINDS)[number], number>;
}

interface DeleteProjectButtonProps extends StoredProject {
  /** Called once the dialog has closed. */
  onDeleted: () => void;
}

export function DeleteProjectButton({
  project,
  contentCounts,
  onDeleted,
}: DeleteProjectButtonProps) {
  const { t } = useTranslation();
  const deletion = useConfirmation(useDeleteProject(project.id), onDeleted);
  const contents = CONTENT_KINDS.filter(kind => contentCounts[kind] > 0).map(
    kind => t(`common.counts.${kind}`, { count: contentCounts[kind] }),
  );

  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('projects.deletion.action')}
        onPress={() => deletion.openDialog()}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('projects.deletion.title', {
          name: isolateText(project.name),
        })}
        message={
          contents.length > 0
            ? t('projects.deletion.withContents', {
                contents: formatList(contents, t),
              })
            : t('projects.deletion.withoutContents')
        }
        confirmLabel={t('common.actions.delete')}
      />
    </>
  );
}
