import type { z } from 'zod';
import type { PersonKind } from './entities';
import { projectPersonSchema, projectSchema } from './entities';

export type PersonFilter = 'all' | PersonKind;

export interface PersonQuery {
  filter: PersonFilter;
  searchText: string;
}

/** A project as one of its linked people sees it. */
export const linkedProjectSchema = projectSchema
  .pick({ id: true, name: true, status: true })
  .extend({ role: projectPersonSchema.shape.role });

export type LinkedProject = z.infer<typeof linkedProjectSchema>;
