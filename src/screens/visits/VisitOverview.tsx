import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { VisitDateCard } from '../../components/visit/VisitDateCard';
import { VisitDateSheet } from '../../components/visit/VisitDateSheet';
import { VisitNotesCard } from '../../components/visit/VisitNotesCard';
import type { VisitDetail } from '../../domain/summaries';
import { useDoneCount } from '../../hooks/useChecklistItem';
import { useClock } from '../../hooks/useClock';
import {
  useChangeVisitDate,
  useEditTimeAfterSignature,
  useVisitNotes,
} from '../../hooks/useVisitDetail';
import { isolateLtr } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
import { formatUtcOffset } from '../../i18n/formatDate';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

type VisitProps = Pick<VisitDetail, 'visit'>;
type ChecklistProps = Pick<VisitDetail, 'visit' | 'entries'>;

function VisitDate({ visit }: VisitProps) {
  const { t } = useTranslation();
  const clock = useClock();
  const editedAt = useEditTimeAfterSignature(visit);
  const change = useChangeVisitDate(visit.id);
  const [isChanging, setIsChanging] = useState(false);
  const closeSheet = () => setIsChanging(false);

  const { startedAt, utcOffsetMinutes } = visit;
  const time = { at: startedAt, utcOffsetMinutes };
  const offsetNote =
    clock.getUtcOffsetMinutes(new Date(startedAt)) === utcOffsetMinutes
      ? null
      : t('visits.date.siteTime', {
          offset: isolateLtr(formatUtcOffset(utcOffsetMinutes)),
        });

  return (
    <>
      <VisitDateCard
        time={time}
        offsetNote={offsetNote}
        editedAt={editedAt}
        onChange={() => setIsChanging(true)}
      />
      <VisitDateSheet
        visible={isChanging}
        time={time}
        getNow={clock.getNow}
        offsetNote={offsetNote}
        busy={change.isPending}
        error={change.error && describeError(change.error, t)}
        onSave={date => change.mutate(date, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onClosed={change.reset}
      />
    </>
  );
}

function VisitNotes({ visit }: VisitProps) {
  return <VisitNotesCard {...useVisitNotes(visit)} />;
}

function ChecklistHeader({ visit, entries }: ChecklistProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = useDoneCount(entries);
  const itemCount = entries.length;

  if (itemCount === 0) {
    return <SectionHeader title={t('visits.checklist.title')} />;
  }
  return (
    <>
      <SectionHeader
        title={t('visits.checklist.title')}
        detail={t('common.checklistProgress', { doneCount, itemCount })}
        action={{
          label: t('common.actions.edit'),
          onPress: () =>
            navigation.navigate('ChecklistEdit', { visitId: visit.id }),
        }}
      />
      <ProgressBar
        label={t('visits.checklist.progress')}
        progress={doneCount / itemCount}
      />
    </>
  );
}

/** Everything above the checklist's rows. Each part subscribes to its own edits, so the others do not render. */
export function VisitOverview({ visit, entries }: ChecklistProps) {
  return (
    <View style={[layout.stack, styles.overview]}>
      <VisitDate visit={visit} />
      <VisitNotes visit={visit} />
      <ChecklistHeader visit={visit} entries={entries} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.md } });
