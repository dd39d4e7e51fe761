import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButton } from '../../components/person/ContactButton';
import { PersonFields } from '../../components/person/PersonFields';
import { PersonProjects } from '../../components/person/PersonProjects';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { SaveFooter } from '../../components/ui/SaveFooter';
import { StackHeader } from '../../components/ui/StackHeader';
import type { LinkedProject } from '../../domain/directory';
import type { Person } from '../../domain/entities';
import {
  createPersonInputSchema,
  toPersonFormValues,
} from '../../domain/personInput';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useEditPerson } from '../../hooks/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DeletePersonButton } from './DeletePersonButton';
import { useContactOpener } from './useContactOpener';

interface StoredPersonFormProps {
  person: Person;
  projects: LinkedProject[];
}

export function StoredPersonForm({ person, projects }: StoredPersonFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openContact = useContactOpener();
  const editPerson = useEditPerson(person.id);
  const inputSchema = useMemo(() => createPersonInputSchema(person), [person]);
  const form = useSchemaForm(inputSchema, toPersonFormValues(person));
  const { formState, reset } = form;
  const changedFieldNames = Object.keys(formState.dirtyFields);
  const leaveGuard = useLeaveGuard(changedFieldNames.length > 0);

  // One of the person's projects can open a second form above this one, whose changes must show here.
  useEffect(() => {
    reset(toPersonFormValues(person), { keepDirtyValues: true });
  }, [person, reset]);

  const savePerson = form.handleSubmit(input => {
    const changes = Object.entries(input).filter(([fieldName]) =>
      changedFieldNames.includes(fieldName),
    );
    editPerson.mutate(Object.fromEntries(changes), {
      onSuccess: leaveGuard.leaveScreen,
    });
  });

  return (
    <>
      <StackHeader
        title={person.name}
        subtitle={t('people.form.editTitle')}
        onBack={navigation.goBack}
        actions={(['phone', 'email'] as const).map(field => (
          <ContactButton
            key={field}
            person={person}
            field={field}
            onContact={openContact}
          />
        ))}
      />
      <FormScrollView
        footer={<SaveFooter mutation={editPerson} onSave={savePerson} />}
      >
        <PersonFields form={form} />
        <PersonProjects
          projects={projects}
          onOpenProject={projectId =>
            navigation.navigate('ProjectDetail', { projectId })
          }
        />
        <DeletePersonButton
          person={person}
          projects={projects}
          onDeleted={leaveGuard.leaveScreen}
        />
      </FormScrollView>
      <DiscardDialog {...leaveGuard.dialog} />
    </>
  );
}
