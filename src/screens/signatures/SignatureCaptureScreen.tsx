import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { VISIT_LIMITS } from '../../domain/limits';
import { useVisitToSign } from '../../hooks/useAttendances';
import { joinDetails } from '../../i18n/bidi';
import { formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { SignatureForm } from './SignatureForm';

export function SignatureCaptureScreen({
  route,
}: ScreenProps<'SignatureCapture'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { goBack } = useNavigation();
  const query = useVisitToSign(route.params.visitId);
  const { data } = query;

  function formatSubtitle() {
    if (!data) {
      return '';
    }
    const { number, startedAt, utcOffsetMinutes } = data.visit;
    return joinDetails([
      data.projectName,
      t('common.visitNumber', { number }),
      formatSiteTime({ at: startedAt, utcOffsetMinutes }, 'date', language),
    ]);
  }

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
        title={t('signatures.title')}
        subtitle={formatSubtitle()}
        onBack={goBack}
      />
      {renderBody()}
    </Screen>
  );
}
