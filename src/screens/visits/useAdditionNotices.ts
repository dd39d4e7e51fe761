import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitForPhotos } from '../../hooks/useVisitPhotos';
import { useScreenSnackbar } from '../useScreenSnackbar';

// New photos and attendees appear below the checklist, which is usually out of view.
// Their notices leave with the screen, so they never cover the signature pad or the markup tools.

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
