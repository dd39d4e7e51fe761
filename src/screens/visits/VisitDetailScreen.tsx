import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { DetailFallback } from '../../components/ui/DetailFallback';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { VisitEditsProvider } from '../../hooks/useVisitEdits';
import { VisitLimitError } from '../../domain/errors';
import { VISIT_LIMITS } from '../../domain/limits';
import type { VisitDetail } from '../../domain/summaries';
import { useVisitDetail } from '../../hooks/useVisitDetail';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useShareReport } from '../reports/useShareReport';
import { AttendeesSection } from '../signatures/AttendeesSection';
import { useAttendeeAddedNotice } from './useAdditionNotices';
import { useAddPhotos } from './useAddPhotos';
import { VisitHeader } from './VisitHeader';
import { VisitList } from './VisitList';
import { VisitSaveAlerts } from './VisitSaveAlerts';

function LoadedVisit({ detail }: { detail: VisitDetail }) {
  const { visit } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { shareReport, reportDialog } = useShareReport({ visitId: visit.id });
  const { addPhotos, permissionDialog } = useAddPhotos(visit.id);
  useAttendeeAddedNotice(visit.attendeeCount);

  function addAttendee() {
    if (visit.attendeeCount < VISIT_LIMITS.attendances) {
      navigation.navigate('SignatureCapture', { visitId: visit.id });
    } else {
      showSnackbar({
        message: describeError(new VisitLimitError('attendances'), t),
      });
    }
  }

  return (
    <Screen>
      <VisitHeader detail={detail} onShare={shareReport} />
      <VisitSaveAlerts visitId={visit.id} />
      <VisitList
        detail={detail}
        addPhotos={addPhotos}
        footer={
          <View style={styles.listFooter}>
            <AttendeesSection visit={visit} />
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('reports.share')}
              onPress={shareReport}
            />
          </View>
        }
      />
      <Footer>
        <Button
          size="large"
          icon="camera"
          label={t('visits.camera')}
          onPress={() => addPhotos('camera')}
        />
        <IconButton
          size="large"
          variant="outlined"
          icon="images-outline"
          label={t('visits.gallery')}
          onPress={() => addPhotos('gallery')}
        />
        <Button
          size="large"
          variant="secondary"
          icon="person-add-outline"
          label={t('visits.addAttendee')}
          onPress={addAttendee}
        />
      </Footer>
      {reportDialog}
      {permissionDialog}
    </Screen>
  );
}

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useVisitDetail(visitId);

  return (
    <VisitEditsProvider key={visitId}>
      {query.data ? (
        <LoadedVisit detail={query.data} />
      ) : (
        <DetailFallback
          title={t('visits.title')}
          query={query}
          onBack={navigation.goBack}
        />
      )}
    </VisitEditsProvider>
  );
}

const styles = StyleSheet.create({
  listFooter: { gap: spacing.lg, paddingTop: spacing.md },
});
