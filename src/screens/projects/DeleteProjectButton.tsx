import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { Project } from '../../domain/entities';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteProject } from '../../hooks/useProject';
import { isolateText } from '../../i18n/bidi';
import { formatCounts, formatList } from '../../i18n/formatText';

export interface StoredProject {
  project: Project;
  contentCounts: { visits: number; photos: number; signatures: number };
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
  const contents = formatCounts(
    [
      ['visits', contentCounts.visits],
      ['photos', contentCounts.photos],
      ['signatures', contentCounts.signatures],
    ],
    t,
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
