import type { VisitTypeDetail } from '../../domain/visitTypes';
import { countVisitsOfType } from '../../repositories/visits';
import { listVisitTypeItems } from '../../repositories/visitTypeItems';
import { findVisitType } from '../../repositories/visitTypes';
import type { StorageContext } from '../storageContext';

/** Resolves to null when the type has been deleted. */
export async function readVisitType(
  { database }: StorageContext,
  visitTypeId: string,
): Promise<VisitTypeDetail | null> {
  const visitType = await findVisitType(database, visitTypeId);
  return (
    visitType && {
      ...visitType,
      items: await listVisitTypeItems(database, visitTypeId),
      visitCount: await countVisitsOfType(database, visitTypeId),
    }
  );
}
