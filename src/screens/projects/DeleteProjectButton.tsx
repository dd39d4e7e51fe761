import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { Project } from '../../domain/entities';
import { useDeleteProject } from '../../hooks/useProject';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteProject(project.id);
  const contents = CONTENT_KINDS.filter(kind => contentCounts[kind] > 0).map(
    kind => t(`common.counts.${kind}`, { count: contentCounts[kind] }),
  );

  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('projects.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming && !deletion.isSuccess}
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
        busy={deletion.isPending}
        error={deletion.error && describeError(deletion.error, t)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
        onClosed={deletion.isSuccess ? onDeleted : deletion.reset}
      />
    </>
  );
}
