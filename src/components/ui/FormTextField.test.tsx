import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderComponent } from '../../../test/support/renderComponent';
import { FormTextField } from './FormTextField';

function CodeForm(fieldProps) {
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: { code: '' },
    resolver: () => ({
      values: {},
      errors: { code: { message: 'Too long.' } },
    }),
  });
  return (
    <FormTextField control={control} name="code" label="Code" {...fieldProps} />
  );
}

test('a rejected value stays in the field with its error beside it', async () => {
  renderComponent(<CodeForm />);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Code'), 'PS-003'),
  );
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('PS-003');
  expect(screen.getByRole('alert', { name: 'Too long.' })).toBeOnTheScreen();
});

test('the return key calls onNext', () => {
  const onNext = jest.fn();
  renderComponent(<CodeForm onNext={onNext} />);

  fireEvent(screen.getByLabelText('Code'), 'submitEditing');

  expect(onNext).toHaveBeenCalledTimes(1);
});
