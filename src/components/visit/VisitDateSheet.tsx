import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isInFuture } from '../../domain/visitRules';
import { useDateTimeInput } from '../../hooks/useDateTimeInput';
import type { SiteTime } from '../../i18n/formatDate';
import { formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import type { OverlayProps } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';

const PARTS = [
  { mode: 'date', icon: 'calendar-outline' },
  { mode: 'time', icon: 'time-outline' },
] as const;

interface VisitDateSheetProps extends OverlayProps {
  time: SiteTime;
  getNow: () => Date;
  offsetNote: string | null;
  busy: boolean;
  error: string | null;
  onSave: (startedAt: Date) => void;
}

export function VisitDateSheet({
  time,
  getNow,
  offsetNote,
  busy,
  error,
  onSave,
  onClosed,
  ...overlayProps
}: VisitDateSheetProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const DateTimeInput = useDateTimeInput();
  const [chosenDate, setChosenDate] = useState<Date | null>(null);
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const now = getNow();
  const value = chosenDate ?? new Date(time.at);
  const isFuture = chosenDate !== null && isInFuture(chosenDate, now);

  function resetChoice() {
    setChosenDate(null);
    setOpenMode(null);
    onClosed?.();
  }

  return (
    <Sheet
      {...overlayProps}
      title={t('visits.date.sheetTitle')}
      onClosed={resetChoice}
      footer={
        <>
          <InlineError message={isFuture ? t('visits.date.future') : error} />
          <Button
            icon="checkmark"
            label={t('common.actions.save')}
            busy={busy}
            disabled={isFuture}
            onPress={
              chosenDate ? () => onSave(chosenDate) : overlayProps.onClose
            }
          />
        </>
      }
    >
      <ListGroup>
        {PARTS.map(({ mode, icon }) => (
          <ListRow
            key={mode}
            icon={icon}
            title={t(`visits.date.${mode}`)}
            tone={mode === openMode ? 'primary' : undefined}
            accessory={
              <AppText weight="semibold" tone="primary">
                {formatSiteTime({ ...time, at: value }, mode, language)}
              </AppText>
            }
            onPress={() => setOpenMode(mode === openMode ? null : mode)}
          />
        ))}
      </ListGroup>
      {openMode && (
        <View key={openMode} style={styles.input}>
          <DateTimeInput
            mode={openMode}
            value={value}
            maximumDate={now}
            utcOffsetMinutes={time.utcOffsetMinutes}
            language={language}
            accessibilityLabel={t(`visits.date.${openMode}`)}
            onChange={setChosenDate}
            onClose={() => setOpenMode(null)}
          />
        </View>
      )}
      {offsetNote !== null && (
        <AppText variant="caption" tone="muted">
          {offsetNote}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { alignItems: 'center' } });
