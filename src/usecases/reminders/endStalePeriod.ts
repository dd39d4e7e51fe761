import type { SqlExecutor } from '../../database/executor';
import { getSettings, updateSettings } from '../../repositories/settings';

/** Lets the project be notified again the next time it is stale. */
export async function endStalePeriod(
  transaction: SqlExecutor,
  projectId: string,
): Promise<void> {
  const { notifiedProjectIds } = await getSettings(transaction);
  await updateSettings(transaction, {
    notifiedProjectIds: notifiedProjectIds.filter(id => id !== projectId),
  });
}
