import type { Settings } from '../domain/entities';
import { getSettings, updateSettings } from '../repositories/settings';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

export function useSettings() {
  return useRecordQuery(['settings'], ({ database }) => getSettings(database));
}

export function useUpdateSettings() {
  return useRecordMutation(({ database }, changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );
}
