import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AttendeeRow } from '../../components/signature/AttendeeRow';
import { SignatureDetails } from '../../components/signature/SignatureDetails';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptySection } from '../../components/ui/EmptySection';
import { ListGroup } from '../../components/ui/ListGroup';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { useDeferredAction } from '../../components/ui/useDeferredAction';
import type { Attendance, Visit } from '../../domain/entities';
import {
  useAttendances,
  useDeleteAttendance,
} from '../../hooks/useAttendances';
import { useConfirmation } from '../../hooks/useConfirmation';
import { isolateText } from '../../i18n/bidi';
import { layout } from '../../theme/layout';

export function AttendeesSection({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const query = useAttendances(visit.id);
  const deletion = useConfirmation(useDeleteAttendance());
  const { deferAction, runAction } = useDeferredAction();
  const [selected, setSelected] = useState<Attendance>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const showDetails = useCallback((attendance: Attendance) => {
    setSelected(attendance);
    setIsSheetVisible(true);
  }, []);

  function requestDeletion(attendanceId: string) {
    deferAction(() => deletion.openDialog(attendanceId));
    setIsSheetVisible(false);
  }

  function renderAttendees() {
    if (!query.data) {
      return <QueryFallback compact query={query} skeleton={null} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptySection icon="people-outline" message={t('signatures.empty')} />
      );
    }
    return (
      <ListGroup>
        {query.data.map(attendance => (
          <AttendeeRow
            key={attendance.id}
            attendance={attendance}
            visitStartedAt={visit.startedAt}
            onPress={showDetails}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <View style={layout.stack}>
      <SectionHeader
        title={t('signatures.attendees')}
        detail={query.data?.length || undefined}
      />
      {renderAttendees()}
      {selected && (
        <>
          <Sheet
            visible={isSheetVisible}
            title={selected.name}
            onClose={() => setIsSheetVisible(false)}
            onClosed={runAction}
            footer={
              <Button
                variant="destructiveOutline"
                icon="trash-outline"
                label={t('signatures.delete.action')}
                onPress={() => requestDeletion(selected.id)}
              />
            }
          >
            <SignatureDetails attendance={selected} />
          </Sheet>
          <ConfirmDialog
            {...deletion.dialog}
            destructive
            title={t('signatures.delete.title')}
            message={t('signatures.delete.message', {
              name: isolateText(selected.name),
            })}
            confirmLabel={t('common.actions.delete')}
          />
        </>
      )}
    </View>
  );
}
