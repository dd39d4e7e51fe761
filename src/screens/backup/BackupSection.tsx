import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Spinner } from '../../components/ui/Spinner';
import { useClock } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { spacing } from '../../theme/tokens';
import { useExportFlow } from './useExportFlow';
import { useImportFlow } from './useImportFlow';

/** It works without the settings row, because import is the way out of a damaged database. */
export function BackupSection() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const clock = useClock();
  const { data: settings } = useSettings();
  const { startExport, isSaving, exportDialogs } = useExportFlow();
  const { startImport, isPicking } = useImportFlow();
  const isBusy = isSaving || isPicking;

  function describeLastExport(at: string | null): string {
    if (at === null) {
      return t('backup.export.neverExported');
    }
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(new Date(at));
    return t('backup.export.lastExported', {
      date: formatSiteTime({ at, utcOffsetMinutes }, 'date', language),
    });
  }

  const lastExportText = settings && describeLastExport(settings.lastBackupAt);
  return (
    <View>
      <ListGroup title={t('backup.sectionTitle')}>
        <ListRow
          icon="download-outline"
          title={t('backup.export.action')}
          subtitle={isSaving ? t('backup.export.saving') : lastExportText}
          disabled={isBusy}
          onPress={() => startExport('save')}
          trailing={
            <IconButton
              icon="share-outline"
              label={t('backup.export.share')}
              busy={isSaving}
              disabled={isBusy}
              onPress={() => startExport('share')}
            />
          }
        />
        <ListRow
          icon="folder-open-outline"
          title={t('backup.import.action')}
          subtitle={t(`backup.import.${isPicking ? 'opening' : 'hint'}`)}
          accessory={isPicking && <Spinner />}
          disabled={isBusy}
          onPress={startImport}
        />
      </ListGroup>
      <AppText variant="caption" tone="muted" style={styles.note}>
        {t('backup.onlyCopy')}
      </AppText>
      {exportDialogs}
    </View>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
