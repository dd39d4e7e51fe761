import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';

export async function getMediaDirectoryName(executor: SqlExecutor) {
  const [row] = await executor.execute('SELECT name FROM media_directory');
  return z.string().min(1).parse(row?.name);
}

export async function setMediaDirectoryName(
  executor: SqlExecutor,
  name: string,
) {
  await executor.execute('UPDATE media_directory SET name = ?', [name]);
}
