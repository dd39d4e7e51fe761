import type { UseFormReturn } from 'react-hook-form';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PERSON_KINDS } from '../../domain/entities';
import type { PersonFormValues, PersonInput } from '../../domain/personInput';
import { normalizeDigits } from '../../domain/text';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PersonFieldsProps {
  form: UseFormReturn<PersonFormValues, unknown, PersonInput>;
  autoFocus?: boolean;
  /** For a new person who is linked to a project as they are saved. */
  showRole?: boolean;
}

export function PersonFields({
  form: { control, setFocus },
  autoFocus,
  showRole = false,
}: PersonFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        required
        autoFocus={autoFocus}
        control={control}
        name="name"
        label={t('people.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus(showRole ? 'role' : 'company')}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            showLabel
            label={t('people.form.kind')}
            options={PERSON_KINDS.map(kind => ({
              value: kind,
              label: t(`common.personKind.${kind}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {showRole && (
        <FormTextField
          control={control}
          name="role"
          label={t('people.role.label')}
          hint={t('people.role.hint')}
          onNext={() => setFocus('company')}
        />
      )}
      <FormTextField
        control={control}
        name="company"
        label={t('people.form.company')}
        autoCapitalize="words"
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        deferError
        forceLtr
        control={control}
        name="phone"
        label={t('people.form.phone')}
        inputMode="tel"
        transformText={normalizeDigits}
        onNext={() => setFocus('email')}
      />
      <FormTextField
        deferError
        forceLtr
        control={control}
        name="email"
        label={t('people.form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('notes')}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('people.form.notes')}
      />
    </>
  );
}
