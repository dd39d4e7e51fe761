import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SnackbarContent } from '../../components/ui/Snackbar';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { useWaitForPhotos } from '../../hooks/useVisitPhotos';

// New photos and attendees appear below the checklist, which is usually out of view.

/** A snackbar that only this screen shows, so it never covers the signature pad or the markup tools. */
function useScreenSnackbar() {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const hideSnackbar = useRef<() => void>(null);
  useFocusEffect(useCallback(() => () => hideSnackbar.current?.(), []));

  return useCallback(
    (content: SnackbarContent) => {
      if (navigation.isFocused()) {
        hideSnackbar.current = showSnackbar(content);
      }
    },
    [navigation, showSnackbar],
  );
}

/** Returns a function that confirms queued photos once all of them are stored. */
export function usePhotosAddedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useScreenSnackbar();
  const waitForPhotos = useWaitForPhotos();

  return useCallback(
    async (photoIds: readonly string[]) => {
      const [photoId] = photoIds;
      if (photoId === undefined || !(await waitForPhotos(photoIds))) {
        return;
      }
      const markUpAction = {
        label: t('visits.photos.markUp'),
        onPress: () => navigation.navigate('PhotoMarkup', { photoId }),
      };
      showSnackbar({
        message: t('visits.photos.added', { count: photoIds.length }),
        action: photoIds.length === 1 ? markUpAction : undefined,
      });
    },
    [navigation, showSnackbar, t, waitForPhotos],
  );
}

export function useAttendeeAddedNotice(attendeeCount: number): void {
  const { t } = useTranslation();
  const showSnackbar = useScreenSnackbar();
  const previousCount = useRef(attendeeCount);

  useEffect(() => {
    if (attendeeCount > previousCount.current) {
      showSnackbar({ message: t('signatures.added') });
    }
    previousCount.current = attendeeCount;
  }, [attendeeCount, showSnackbar, t]);
}
