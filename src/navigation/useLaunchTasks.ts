import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { useLaunchRecovery } from '../hooks/useLaunchRecovery';

/** Reopens the visit whose camera was open when the app was closed. */
export function useLaunchTasks(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const capture = useLaunchRecovery();

  useEffect(() => {
    if (capture) {
      navigation.navigate('VisitDetail', { visitId: capture.visitId });
      showSnackbar({
        message: t(
          `common.capture.${capture.isPhotoLost ? 'lost' : 'recovered'}`,
        ),
      });
    }
  }, [capture, navigation, showSnackbar, t]);
}
