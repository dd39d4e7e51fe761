import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../usecases/reminders/notificationPermission';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

/** Like any record query, it reloads when the user returns from the system settings. */
export function useNotificationPermission() {
  const query = useRecordQuery(['notificationPermission'], ({ services }) =>
    getNotificationPermission(services),
  );
  const request = useRecordMutation(({ services }) =>
    requestNotificationPermission(services),
  );
  return { permission: query.data, requestPermission: () => request.mutate() };
}
