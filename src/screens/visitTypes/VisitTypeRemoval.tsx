import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { InlineError } from '../../components/ui/InlineError';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import type { VisitTypeDetail } from '../../domain/visitTypes';
import { useConfirmation } from '../../hooks/useConfirmation';
import {
  useDeleteVisitType,
  useSetVisitTypeArchived,
} from '../../hooks/useVisitTypes';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';

interface VisitTypeRemovalProps {
  visitType: VisitTypeDetail;
  /** Called once the confirmation has closed, so it may remove the screen. */
  onDeleted: () => void;
}

/** Delete for a type that no visit uses; otherwise Archive or Restore. */
export function VisitTypeRemoval(props: VisitTypeRemovalProps) {
  return (
    <View style={styles.section}>
      {props.visitType.visitCount === 0 ? (
        <DeleteAction {...props} />
      ) : (
        <ArchiveAction visitType={props.visitType} />
      )}
    </View>
  );
}

function DeleteAction({ visitType, onDeleted }: VisitTypeRemovalProps) {
  const { t } = useTranslation();
  const deletion = useConfirmation(useDeleteVisitType(), onDeleted);

  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('visitTypes.editor.delete')}
        onPress={() => deletion.openDialog(visitType.id)}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('visitTypes.editor.deleteTitle', {
          name: isolateText(visitType.name),
        })}
        message={t('visitTypes.editor.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
      />
    </>
  );
}

function ArchiveAction({ visitType }: { visitType: VisitTypeDetail }) {
  const { id, name, archived, visitCount } = visitType;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const setArchived = useSetVisitTypeArchived();

  function leaveScreen() {
    if (!archived) {
      showSnackbar({
        message: t('visitTypes.editor.archived', { name: isolateText(name) }),
      });
    }
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(
          archived ? 'visitTypes.editor.restore' : 'visitTypes.editor.archive',
        )}
        busy={setArchived.isPending}
        onPress={() =>
          setArchived.mutate(
            { id, archived: !archived },
            { onSuccess: leaveScreen },
          )
        }
      />
      <InlineError
        message={setArchived.error && describeError(setArchived.error, t)}
      />
      <AppText variant="caption" tone="muted">
        {t('visitTypes.editor.inUse', { count: visitCount })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: 'auto', paddingTop: spacing.lg },
});
