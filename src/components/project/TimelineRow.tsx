import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineVisit } from '../../domain/summaries';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { circleSizes, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { TimelineCard } from './TimelineCard';

/** The largest scale at which three digits fit the marker. */
const MARKER_FONT_SCALE = 1.3;

interface TimelineRowProps {
  visit: TimelineVisit;
  now: Date;
  /** The line that joins the visit numbers ends at the last row. */
  isLast: boolean;
  onOpen: (visitId: string) => void;
}

export const TimelineRow = memo(function TimelineRowContent({
  visit,
  now,
  isLast,
  onOpen,
}: TimelineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      testID="timeline-visit"
      onPress={() => onOpen(visit.id)}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View
          role="img"
          aria-label={t('common.visitNumber', { number: visit.number })}
          style={styles.marker}
        >
          <AppText
            variant="label"
            tone="primary"
            maxFontSizeMultiplier={MARKER_FONT_SCALE}
          >
            {visit.number}
          </AppText>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <TimelineCard visit={visit} now={now} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: circleSizes.md,
    height: circleSizes.md,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: tones.primary.fill,
    backgroundColor: tones.primary.tint,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, paddingBottom: spacing.md },
}));
