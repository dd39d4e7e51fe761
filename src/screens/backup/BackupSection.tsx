import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Spinner } from '../../components/ui/Spinner';
import type { Settings } from '../../domain/entities';
import { usePhoneTimeFormatter } from '../../hooks/usePhoneTimeFormatter';
import { useExportFlow } from './useExportFlow';
import { useImportFlow } from './useImportFlow';

interface BackupSectionProps {
  /** Absent when the settings cannot be read; import is then the way out. */
  settings?: Pick<Settings, 'lastBackupAt'>;
}

export function BackupSection({ settings }: BackupSectionProps) {
  const { t } = useTranslation();
  const formatPhoneTime = usePhoneTimeFormatter();
  const { startExport, isSaving, exportDialogs } = useExportFlow();
  const { startImport, isPicking } = useImportFlow();
  const isBusy = isSaving || isPicking;

  function describeLastExport(at: string | null): string {
    return at === null
      ? t('backup.export.neverExported')
      : t('backup.export.lastExported', { date: formatPhoneTime(at, 'date') });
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
      {exportDialogs}
    </View>
  );
}
