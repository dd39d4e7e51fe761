import { useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { MarkupHeader } from '../../components/markup/MarkupHeader';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { useNumberedPhoto } from '../../hooks/usePhotoMarkup';
import type { ScreenProps } from '../../navigation/routes';
import { darkTheme, fixedColors } from '../../theme/colors';
import { ThemeOverride } from '../../theme/useTheme';
import { MarkupEditor } from './MarkupEditor';

export function PhotoMarkupScreen({ route }: ScreenProps<'PhotoMarkup'>) {
  const { goBack } = useNavigation();
  const query = useNumberedPhoto(route.params.photoId);
  const photo = query.data;

  return (
    <ThemeOverride value={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Screen insetTop style={styles.screen}>
        {photo ? (
          // Unsaved strokes and decoded images belong to one marked file.
          <MarkupEditor key={photo.markedPath} photo={photo} />
        ) : (
          <>
            <MarkupHeader onClose={goBack} />
            <QueryFallback query={query} skeleton={null} onBack={goBack} />
          </>
        )}
      </Screen>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: fixedColors.photoBackdrop },
});
