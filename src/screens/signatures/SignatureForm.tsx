import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AttendeeChips } from '../../components/signature/AttendeeChips';
import { AttendeeFields } from '../../components/signature/AttendeeFields';
import { LocationStatus } from '../../components/signature/LocationStatus';
import { SignaturePad } from '../../components/signature/SignaturePad';
import { SignedContent } from '../../components/signature/SignedContent';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { Footer } from '../../components/ui/Footer';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { InlineError } from '../../components/ui/InlineError';
import {
  attendeeInputSchema,
  getLinkedPersonId,
} from '../../domain/attendeeInput';
import type { Person } from '../../domain/entities';
import type { LinkedPerson, VisitSummary } from '../../domain/summaries';
import type { SignatureStroke } from '../../domain/strokes';
import { useAddSignature } from '../../hooks/useAttendances';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignatureLocation } from '../../hooks/useSignatureLocation';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { describeError } from '../../i18n/describeError';
import { spacing } from '../../theme/tokens';
import { PersonPickerSheet } from '../people/PersonPickerSheet';

interface SignatureFormProps {
  visit: VisitSummary;
  linkedPeople: readonly LinkedPerson[];
}

export function SignatureForm({ visit, linkedPeople }: SignatureFormProps) {
  const { t } = useTranslation();

  const urlOpener = useUrlOpener();
  const location = useSignatureLocation();
  const addition = useAddSignature();
  const form = useSchemaForm(attendeeInputSchema, {
    name: '',
    role: '',
    company: '',
  });
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  const [chosenPerson, setChosenPerson] = useState<Person | null>(null);
  const [isDirectoryOpen, setIsDirectoryOpen] = useState(false);

  const name = useWatch({ control: form.control, name: 'name' });
  const personId = getLinkedPersonId(chosenPerson, name);
  const { isDirty, isValid } = form.formState;
  const hasInk = strokes.length > 0;
  const isSaving = addition.isPending || addition.isSuccess;
  const leaveGuard = useLeaveGuard(hasInk || isDirty);

  function choosePerson(person: Person) {
    const link = linkedPeople.find(({ id }) => id === person.id);
    const options = { shouldValidate: true };
    form.setValue('name', person.name, options);
    form.setValue('role', link?.role ?? '', options);
    form.setValue('company', person.company ?? '', options);
    setChosenPerson(person);
    Keyboard.dismiss();
  }

  const confirmSignature = form.handleSubmit(fields =>
    addition.mutate(
      {
        visitId: visit.id,
        attendee: { ...fields, personId },
        strokes,
        waitForFix: location.waitForFix,
      },
      { onSuccess: leaveGuard.leaveScreen },
    ),
  );

  return (
    <>
      <FormScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isSaving && styles.locked]}
        footer={
          <Footer
            notice={
              <InlineError
                message={
                  addition.error &&
                  t('signatures.notSaved', {
                    cause: describeError(addition.error, t),
                  })
                }
              />
            }
          >
            <Button
              variant="secondary"
              label={t('common.actions.clear')}
              disabled={!hasInk || isSaving}
              onPress={() => setStrokes([])}
            />
            <Button
              icon="checkmark"
              label={t('common.actions.confirm')}
              disabled={!hasInk || !isValid}
              busy={isSaving}
              onPress={confirmSignature}
            />
          </Footer>
        }
      >
        <AttendeeChips
          people={linkedPeople}
          selectedId={personId}
          onSelect={choosePerson}
          onOpenDirectory={() => setIsDirectoryOpen(true)}
        />
        <AttendeeFields form={form} />
        <SignedContent visit={visit} />
        <SignaturePad
          strokes={strokes}
          canDraw={!isSaving}
          onStroke={stroke => setStrokes(drawn => [...drawn, stroke])}
        />
        <LocationStatus
          state={location.state}
          onOpenSettings={() => urlOpener.openAppSettings()}
        />
      </FormScrollView>
      <PersonPickerSheet
        visible={isDirectoryOpen}
        onClose={() => setIsDirectoryOpen(false)}
        onSelect={choosePerson}
      />
      <DiscardDialog
        {...leaveGuard.dialog}
        visible={leaveGuard.dialog.visible && !isSaving}
        message={t('signatures.discard')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  // Confirm can wait for a fix; a change made meanwhile would not be saved.
  locked: { pointerEvents: 'none' },
});
