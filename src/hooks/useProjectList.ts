import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { countDaysWithoutVisit, getStaleCutoff } from '../domain/staleness';
import type { ProjectFilter, ProjectListEntry } from '../domain/summaries';
import {
  countProjects,
  listProjectSummaries,
} from '../repositories/projectSummaries';
import { getSettings } from '../repositories/settings';
import type { AppRuntime } from '../runtime';
import { usePagedRecordQuery, useRecordQuery } from './useRecordQuery';

/** A project can become stale while the list is open. */
const QUERY_OPTIONS = { refetchInterval: millisecondsInMinute };

export function useProjectList(filter: ProjectFilter, searchText: string) {
  const queryClient = useQueryClient();

  /** Concurrent calls share one read, so the counts and the cards use the same instant. */
  function readStaleCutoff({ database, services }: AppRuntime) {
    return queryClient.fetchQuery({
      queryKey: ['staleCutoff'],
      staleTime: 0,
      async queryFn() {
        const { staleDays } = await getSettings(database);
        const now = services.clock.getNow();
        return { now, staleCutoff: getStaleCutoff(now, staleDays) };
      },
    });
  }

  const counts = useRecordQuery(
    ['projectCounts'],
    async runtime => {
      const { staleCutoff } = await readStaleCutoff(runtime);
      return countProjects(runtime.database, staleCutoff);
    },
    QUERY_OPTIONS,
  );

  const projects = usePagedRecordQuery<ProjectListEntry>(
    ['projectList', filter, searchText],
    async (runtime, page) => {
      const { now, staleCutoff } = await readStaleCutoff(runtime);
      const query = { filter, searchText, staleCutoff };
      const summaries = await listProjectSummaries(
        runtime.database,
        query,
        page,
      );
      return summaries.map(project => ({
        ...project,
        staleDayCount: project.isStale
          ? countDaysWithoutVisit(project, now)
          : null,
      }));
    },
    QUERY_OPTIONS,
  );

  return {
    counts: counts.data,
    projects: projects.data,
    error: counts.error ?? projects.error,
    refetch: () => Promise.all([counts.refetch(), projects.refetch()]),
    loadNextPage: projects.loadNextPage,
  };
}
