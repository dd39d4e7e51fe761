import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttendeeInput } from '../../domain/attendeeInput';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { FormTextField } from '../ui/FormTextField';

interface AttendeeFieldsProps<Output> {
  form: UseFormReturn<AttendeeInput, unknown, Output>;
}

export function AttendeeFields<Output>({ form }: AttendeeFieldsProps<Output>) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('signatures.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('role')}
      />
      <View style={styles.pair}>
        <FormTextField
          control={control}
          name="role"
          label={t('signatures.role')}
          onNext={() => setFocus('company')}
          style={layout.fill}
        />
        <FormTextField
          control={control}
          name="company"
          label={t('signatures.company')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          style={layout.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
});
