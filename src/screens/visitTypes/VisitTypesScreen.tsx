import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { StackHeader } from '../../components/ui/StackHeader';
import { VisitTypeList } from '../../components/visitType/VisitTypeList';
import {
  useSaveVisitType,
  useSetVisitTypeArchived,
  useVisitTypes,
} from '../../hooks/useVisitTypes';
import { describeError } from '../../i18n/describeError';

export function VisitTypesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const typesQuery = useVisitTypes();
  const saveType = useSaveVisitType();
  const setArchived = useSetVisitTypeArchived();

  function showError(error: unknown) {
    showSnackbar({ message: describeError(error, t) });
  }

  return (
    <Screen>
      <StackHeader title={t('visitTypes.title')} onBack={navigation.goBack} />
      {typesQuery.data ? (
        <VisitTypeList
          visitTypes={typesQuery.data}
          onOpen={visitTypeId =>
            navigation.navigate('VisitTypeEdit', { visitTypeId })
          }
          onRestore={id =>
            setArchived.mutateAsync({ id, archived: false }).catch(showError)
          }
          onAddTemplate={template =>
            saveType.mutateAsync(template).catch(showError)
          }
        />
      ) : (
        <QueryFallback
          query={typesQuery}
          skeleton={<ListSkeleton shape="row" count={3} />}
        />
      )}
      <Footer>
        <Button
          icon="add"
          label={t('visitTypes.newType')}
          onPress={() => navigation.navigate('VisitTypeEdit', {})}
        />
      </Footer>
    </Screen>
  );
}
