import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useEditableChecklist } from '../../hooks/useChecklistEdit';
import { joinDetails } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { ChecklistEditForm } from './checklistEdit/ChecklistEditForm';

export function ChecklistEditScreen({ route }: ScreenProps<'ChecklistEdit'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checklistQuery = useEditableChecklist(visitId);
  const checklist = checklistQuery.data;

  return (
    <Screen>
      <StackHeader
        title={t('visitTypes.checklistEdit.title')}
        subtitle={
          checklist &&
          joinDetails([
            t('common.visitNumber', { number: checklist.visit.number }),
            checklist.visit.visitTypeName,
          ])
        }
        onBack={navigation.goBack}
      />
      {checklist ? (
        <ChecklistEditForm visitId={visitId} entries={checklist.entries} />
      ) : (
        <QueryFallback
          query={checklistQuery}
          skeleton={<ListSkeleton shape="row" />}
          onBack={navigation.goBack}
        />
      )}
    </Screen>
  );
}
