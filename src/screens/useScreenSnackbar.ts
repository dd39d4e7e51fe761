import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { SnackbarContent } from '../components/ui/Snackbar';
import { useSnackbar } from '../components/ui/SnackbarProvider';

/** Like `useSnackbar`, for a message that is shown only while this screen is focused. */
export function useScreenSnackbar() {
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
