import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors, lightTheme } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { useViewSize } from '../drawing/useViewSize';
import { AppText } from '../ui/AppText';
import type { InkCanvasProps } from './InkCanvas';
import { InkCanvas } from './InkCanvas';

const MIN_HEIGHT = 140;

/** White paper with a baseline. It takes the height that its screen has left. */
export function SignaturePad(inkProps: Omit<InkCanvasProps, 'size'>) {
  const { t } = useTranslation();
  const { size, onLayout } = useViewSize();
  return (
    <View style={styles.paper}>
      <View style={styles.baseline} />
      <AppText centered variant="caption" style={styles.hint}>
        {t('signatures.signAbove')}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('signatures.pad')}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {size && <InkCanvas {...inkProps} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: lightTheme.colors.fieldBorder,
    borderRadius: radii.lg,
    backgroundColor: fixedColors.paper,
    overflow: 'hidden',
  },
  baseline: { height: 1, backgroundColor: fixedColors.paperRule },
  hint: { color: fixedColors.paperMuted },
});
