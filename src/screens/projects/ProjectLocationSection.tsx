import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoordinateField } from '../../components/project/CoordinateField';
import { CurrentLocationControl } from '../../components/project/CurrentLocationControl';
import { AppText } from '../../components/ui/AppText';
import { FormTextField } from '../../components/ui/FormTextField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { Coordinates } from '../../domain/coordinates';
import { formatDegrees } from '../../domain/coordinates';
import type { ProjectFields, ProjectInput } from '../../domain/projectInput';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { spacing } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';

/** Fits "-146.675300". The two fields stack when they cannot both be this wide. */
const MIN_FIELD_WIDTH = 150;
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ProjectLocationSectionProps {
  form: UseFormReturn<ProjectInput, unknown, ProjectFields>;
}

export function ProjectLocationSection({ form }: ProjectLocationSectionProps) {
  const { t } = useTranslation();
  const urlOpener = useUrlOpener();
  const location = useCurrentLocation();
  const { control, setFocus, setValue } = form;
  const fieldStyle = {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH * useFontScale(),
  };

  function fillCoordinates({ lat, lng }: Coordinates) {
    setValue(
      'coordinates',
      { lat: formatDegrees(lat), lng: formatDegrees(lng) },
      SET_VALUE_OPTIONS,
    );
  }

  function fillFromCurrentLocation() {
    location.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'located') {
          fillCoordinates(result.fix);
        }
      },
    });
  }

  return (
    <>
      <SectionHeader title={t('projects.form.location')} />
      <FormTextField
        control={control}
        name="addressText"
        label={t('projects.form.address')}
        onNext={() => setFocus('coordinates.lat')}
      />
      <View style={styles.coordinates}>
        <View style={styles.fields}>
          {/* Typing discards the last fix, and one still on its way, which would overwrite the text. */}
          <CoordinateField
            control={control}
            axis="lat"
            onEdit={location.reset}
            onPair={fillCoordinates}
            onNext={() => setFocus('coordinates.lng')}
            style={fieldStyle}
          />
          <CoordinateField
            control={control}
            axis="lng"
            onEdit={location.reset}
            onPair={fillCoordinates}
            enterKeyHint="done"
            style={fieldStyle}
          />
        </View>
        <AppText variant="caption" tone="muted">
          {t('projects.form.coordinatesHint')}
        </AppText>
      </View>
      <CurrentLocationControl
        isLocating={location.isPending}
        result={location.isError ? { status: 'unavailable' } : location.data}
        onLocate={fillFromCurrentLocation}
        onOpenSettings={() => urlOpener.openAppSettings()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  coordinates: { gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
