import { useCallback, useRef, useState } from 'react';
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
import type { Attendance, Visit } from '../../domain/entities';
import {
  useAttendances,
  useDeleteAttendance,
} from '../../hooks/useAttendances';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
import { layout } from '../../theme/layout';

export function AttendeesSection({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const query = useAttendances(visit.id);
  const deletion = useDeleteAttendance();
  const [selected, setSelected] = useState<Attendance>();
  const [openModal, setOpenModal] = useState<'details' | 'delete' | null>(null);
  const isDeleteRequested = useRef(false);
  const closeModal = () => setOpenModal(null);

  const showDetails = useCallback((attendance: Attendance) => {
    isDeleteRequested.current = false;
    setSelected(attendance);
    setOpenModal('details');
  }, []);

  function requestDelete() {
    isDeleteRequested.current = true;
    deletion.reset();
    closeModal();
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
            visible={openModal === 'details'}
            title={selected.name}
            onClose={closeModal}
            onClosed={() => isDeleteRequested.current && setOpenModal('delete')}
            footer={
              <Button
                variant="destructiveOutline"
                icon="trash-outline"
                label={t('signatures.delete.action')}
                onPress={requestDelete}
              />
            }
          >
            <SignatureDetails attendance={selected} />
          </Sheet>
          <ConfirmDialog
            destructive
            visible={openModal === 'delete'}
            title={t('signatures.delete.title')}
            message={t('signatures.delete.message', {
              name: isolateText(selected.name),
            })}
            confirmLabel={t('common.actions.delete')}
            busy={deletion.isPending}
            error={deletion.error && describeError(deletion.error, t)}
            onConfirm={() =>
              deletion.mutate(selected.id, { onSuccess: closeModal })
            }
            onClose={closeModal}
          />
        </>
      )}
    </View>
  );
}
