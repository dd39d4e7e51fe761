import type { ProjectFields } from '../domain/projectInput';
import { listOpenIssues } from '../repositories/issues';
import {
  countProjectContents,
  findProjectOverview,
} from '../repositories/projectSummaries';
import { findProject } from '../repositories/projects';
import { listTimelineVisits } from '../repositories/visitSummaries';
import { deleteProject } from '../usecases/projects/deleteProject';
import { createProject, editProject } from '../usecases/projects/saveProject';
import { useRecordMutation } from './useRecordMutation';
import { usePagedRecordQuery, useRecordQuery } from './useRecordQuery';

/** The project with its totals and open issues; null when it has been deleted. */
export function useProjectDetail(projectId: string) {
  return useRecordQuery(['projectDetail', projectId], async ({ database }) => {
    const project = await findProjectOverview(database, projectId);
    return (
      project && {
        project,
        openIssues: await listOpenIssues(database, projectId),
      }
    );
  });
}

export function useProjectTimeline(projectId: string) {
  return usePagedRecordQuery(
    ['projectTimeline', projectId],
    ({ database }, page) => listTimelineVisits(database, projectId, page),
  );
}

/** The project and what would be deleted with it; null when it has been deleted. */
export function useEditableProject(projectId: string) {
  return useRecordQuery(
    ['editableProject', projectId],
    async ({ database }) => {
      const project = await findProject(database, projectId);
      const contentCounts = await countProjectContents(database, projectId);
      return project && contentCounts && { project, contentCounts };
    },
  );
}

/** Creates a project when `projectId` is undefined. Resolves to the project's id. */
export function useSaveProject(projectId: string | undefined) {
  return useRecordMutation(
    async (runtime, fields: ProjectFields) => {
      if (projectId === undefined) {
        return createProject(runtime, fields);
      }
      await editProject(runtime, projectId, fields);
      return projectId;
    },
    { refetchType: 'none' },
  );
}

export function useDeleteProject(projectId: string) {
  return useRecordMutation(runtime => deleteProject(runtime, projectId), {
    refetchType: 'none',
  });
}
