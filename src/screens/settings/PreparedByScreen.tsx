import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { FormTextField } from '../../components/ui/FormTextField';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SaveFooter } from '../../components/ui/SaveFooter';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { Settings } from '../../domain/entities';
import { authorInputSchema } from '../../domain/settingsInput';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

function PreparedByForm({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    authorInputSchema,
    {
      authorName: settings.authorName ?? '',
      authorCompany: settings.authorCompany ?? '',
    },
  );
  const leaveGuard = useLeaveGuard(formState.isDirty);

  const saveAuthor = handleSubmit(author =>
    update.mutate(author, { onSuccess: leaveGuard.leaveScreen }),
  );

  return (
    <>
      <FormScrollView
        footer={<SaveFooter mutation={update} onSave={saveAuthor} />}
      >
        <AppText variant="detail" tone="muted">
          {t('settings.author.explanation')}
        </AppText>
        <FormTextField
          control={control}
          name="authorName"
          label={t('settings.author.name')}
          autoCapitalize="words"
          autoComplete="name"
          onNext={() => setFocus('authorCompany')}
        />
        <FormTextField
          control={control}
          name="authorCompany"
          label={t('settings.author.company')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => saveAuthor()}
        />
      </FormScrollView>
      <DiscardDialog {...leaveGuard.dialog} />
    </>
  );
}

export function PreparedByScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSettings();
  return (
    <Screen>
      <StackHeader
        title={t('settings.preparedBy')}
        onBack={navigation.goBack}
      />
      {query.data ? (
        <PreparedByForm settings={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
