import type { UseFormReturn } from 'react-hook-form';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROJECT_STATUSES } from '../../domain/entities';
import type { ProjectFields, ProjectInput } from '../../domain/projectInput';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

interface ProjectInfoFieldsProps {
  form: UseFormReturn<ProjectInput, unknown, ProjectFields>;
  autoFocus: boolean;
}

export function ProjectInfoFields({
  form: { control, setFocus },
  autoFocus,
}: ProjectInfoFieldsProps) {
  const { t } = useTranslation();
  const { field: status } = useController({ control, name: 'status' });
  return (
    <>
      <FormTextField
        required
        control={control}
        name="name"
        label={t('projects.form.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        onNext={() => setFocus('code')}
      />
      <FormTextField
        forceLtr
        control={control}
        name="code"
        label={t('projects.form.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus('description')}
      />
      <SegmentedControl
        showLabel
        label={t('projects.form.status')}
        options={PROJECT_STATUSES.map(value => ({
          value,
          label: t(`common.status.${value}`),
        }))}
        value={status.value}
        onChange={status.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('projects.form.description')}
      />
    </>
  );
}
