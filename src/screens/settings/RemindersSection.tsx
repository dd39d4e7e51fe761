import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StaleDaysRow } from '../../components/settings/StaleDaysRow';
import { Banner } from '../../components/ui/Banner';
import { InlineError } from '../../components/ui/InlineError';
import { ListGroup } from '../../components/ui/ListGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { Settings } from '../../domain/entities';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { describeError } from '../../i18n/describeError';
import { layout } from '../../theme/layout';

export function RemindersSection({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const urlOpener = useUrlOpener();
  const update = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();

  function switchNotifications(notificationsOn: boolean) {
    update.mutate({ notificationsOn });
    if (notificationsOn) {
      requestPermission();
    }
  }

  return (
    <View style={layout.stack}>
      <ListGroup title={t('settings.reminders')}>
        <StaleDaysRow
          initialDays={settings.staleDays}
          onChange={staleDays => update.mutate({ staleDays })}
        />
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          value={settings.notificationsOn}
          onValueChange={switchNotifications}
        />
      </ListGroup>
      {update.error && (
        <InlineError
          message={t('common.changeNotSaved', {
            cause: describeError(update.error, t),
          })}
        />
      )}
      {settings.notificationsOn && permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('settings.permission.denied')}
          detail={t('settings.permission.bannerOnly')}
          action={{
            label: t('common.actions.openSettings'),
            onPress: () => urlOpener.openAppSettings(),
          }}
        />
      )}
      {settings.notificationsOn && permission === 'notRequested' && (
        <Banner
          tone="primary"
          icon="notifications-outline"
          title={t('settings.permission.notRequested')}
          action={{
            label: t('settings.permission.allow'),
            onPress: requestPermission,
          }}
        />
      )}
    </View>
  );
}
