import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { Settings } from '../domain/entities';
import { settingsSchema } from '../domain/entities';
import { booleanColumn, selectRow, updateRow } from './rows';

const SETTINGS_ROW_ID = 1;

const table = {
  name: 'settings',
  schema: settingsSchema.extend({ notifiedProjectIds: z.string() }),
};

const settingsRowSchema = settingsSchema.extend({
  notificationsOn: booleanColumn,
  notifiedProjectIds: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(settingsSchema.shape.notifiedProjectIds),
});

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const settings = await selectRow(
    executor,
    settingsRowSchema,
    'SELECT * FROM settings',
  );
  if (!settings) {
    throw new Error('settings has 0 rows, expected 1');
  }
  return settings;
}

export function updateSettings(
  executor: SqlExecutor,
  { notifiedProjectIds, ...changes }: Partial<Settings>,
) {
  return updateRow(executor, table, SETTINGS_ROW_ID, {
    ...changes,
    notifiedProjectIds:
      notifiedProjectIds && JSON.stringify(notifiedProjectIds),
  });
}
