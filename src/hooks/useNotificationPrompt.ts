import { getSettings } from '../repositories/settings';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../usecases/reminders/notificationPermission';
import { useRecordMutation } from './useRecordMutation';

/** Returns the function to call after a project is saved or imported; it asks for permission the first time only. */
export function useNotificationPrompt(): () => void {
  return useRecordMutation(async ({ database, services }) => {
    if (
      (await getNotificationPermission(services)) === 'notRequested' &&
      (await getSettings(database)).notificationsOn
    ) {
      await requestNotificationPermission(services);
    }
  }).mutate;
}
