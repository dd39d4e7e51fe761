import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VisitReference } from '../../components/signature/VisitReference';
import { Button } from '../../components/ui/Button';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { VISIT_LIMITS } from '../../domain/limits';
import { useVisitToSign } from '../../hooks/useAttendances';
import type { ScreenProps } from '../../navigation/routes';
import { SignatureForm } from './SignatureForm';

export function SignatureCaptureScreen({
  route,
}: ScreenProps<'SignatureCapture'>) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const query = useVisitToSign(route.params.visitId);
  const { data } = query;

  function renderBody() {
    if (!data) {
      return (
        <QueryFallback
          query={query}
          skeleton={<DetailSkeleton />}
          onBack={goBack}
        />
      );
    }
    if (data.visit.attendeeCount >= VISIT_LIMITS.attendances) {
      return (
        <EmptyState
          icon="people-outline"
          tone="warning"
          title={t('signatures.limitReached')}
          message={t('common.errors.limits.attendances', {
            limit: VISIT_LIMITS.attendances,
          })}
        >
          <Button label={t('common.deleted.back')} onPress={goBack} />
        </EmptyState>
      );
    }
    return (
      <SignatureForm visit={data.visit} linkedPeople={data.linkedPeople} />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('visits.addAttendee')}
        subtitle={
          data && (
            <VisitReference projectName={data.projectName} visit={data.visit} />
          )
        }
        onBack={goBack}
      />
      {renderBody()}
    </Screen>
  );
}
