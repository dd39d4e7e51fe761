import { useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { MarkupHeader } from '../../components/markup/MarkupHeader';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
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
            <QueryFallback
              query={query}
              skeleton={
                <Skeleton style={styles.skeleton}>
                  <SkeletonBlock height={240} />
                </Skeleton>
              }
              onBack={goBack}
            />
          </>
        )}
      </Screen>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: fixedColors.photoBackdrop },
  skeleton: { flex: 1, justifyContent: 'center' },
});
