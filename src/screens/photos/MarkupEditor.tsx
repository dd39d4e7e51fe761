import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MarkupHeader } from '../../components/markup/MarkupHeader';
import { MarkupToolbar } from '../../components/markup/MarkupToolbar';
import { PhotoStage } from '../../components/markup/PhotoStage';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconText } from '../../components/ui/IconText';
import { InlineError } from '../../components/ui/InlineError';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { captionInputSchema } from '../../domain/captionInput';
import type { Photo } from '../../domain/entities';
import type { MarkupTool } from '../../domain/strokes';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMarkupDraft } from '../../hooks/useMarkupDraft';
import { useSaveMarkup } from '../../hooks/usePhotoMarkup';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';
import { DeletePhotoButton } from './DeletePhotoButton';

const VERSIONS = ['marked', 'original'] as const;
const DEFAULT_TOOL: MarkupTool = { shape: 'pen', color: 'red' };

export function MarkupEditor({ photo }: { photo: Photo & { number: number } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useMarkupDraft(photo);
  const saving = useSaveMarkup();
  const form = useSchemaForm(captionInputSchema, {
    caption: photo.caption ?? '',
  });
  const [tool, setTool] = useState(DEFAULT_TOOL);
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>('marked');

  const { isDirty } = form.formState;
  const leaveGuard = useLeaveGuard(draft.hasChanges || isDirty);
  const isSaving = saving.isPending || saving.isSuccess;
  const showsMarks = version === 'marked';
  const canDraw = showsMarks && draft.base?.status === 'ready' && !isSaving;

  const saveChanges = form.handleSubmit(({ caption }) =>
    saving.mutate(
      { photoId: photo.id, caption, ...draft.markup },
      { onSuccess: leaveGuard.leaveScreen },
    ),
  );

  return (
    <>
      <MarkupHeader photoNumber={photo.number} onClose={navigation.goBack}>
        <DeletePhotoButton
          photo={photo}
          disabled={isSaving}
          onDeleted={leaveGuard.leaveScreen}
        />
        <Button
          size="small"
          label={t('common.actions.save')}
          busy={isSaving}
          onPress={saveChanges}
        />
      </MarkupHeader>
      <View style={styles.status}>
        <SegmentedControl
          label={t('photos.version')}
          options={VERSIONS.map(value => ({
            value,
            label: t(`photos.versions.${value}`),
          }))}
          value={version}
          onChange={setVersion}
          style={styles.versions}
        />
        {draft.showsLostMarks && (
          <IconText icon="warning-outline" tone="warning">
            {t('photos.marksLost')}
          </IconText>
        )}
        <InlineError
          message={
            saving.error &&
            t('photos.notSaved', { cause: describeError(saving.error, t) })
          }
        />
      </View>
      <PhotoStage
        photoImage={showsMarks ? draft.base : draft.original}
        strokes={showsMarks ? draft.markup.strokes : []}
        tool={tool}
        canDraw={canDraw}
        onStroke={draft.addStroke}
      />
      <MarkupToolbar
        tool={tool}
        canDraw={canDraw}
        canUndo={draft.canUndo}
        canClear={draft.canClear}
        onToolChange={setTool}
        onUndo={draft.undoEdit}
        onClear={draft.clearMarks}
      >
        <FormTextField
          hideLabel
          control={form.control}
          name="caption"
          label={t('photos.caption')}
          placeholder={t('photos.captionPlaceholder')}
          editable={!isSaving}
          returnKeyType="done"
        />
      </MarkupToolbar>
      <DiscardDialog
        {...leaveGuard.dialog}
        visible={leaveGuard.dialog.visible && !isSaving}
        message={t('photos.discard')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  versions: { alignSelf: 'center', minWidth: 220 },
});
