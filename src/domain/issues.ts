import type { ChecklistItem } from './entities';
import type { ChecklistEntry, OpenIssue } from './summaries';
import { normalizeSearchText } from './text';

type ChecklistSeed = Pick<ChecklistItem, 'label' | 'issueId' | 'note'>;

export function isSameLabel(label: string, otherLabel: string): boolean {
  return normalizeSearchText(label) === normalizeSearchText(otherLabel);
}

/**
 * The checklist of a new visit. Each of `openIssues`, which come oldest first,
 * takes the first unclaimed item with its label, or is appended.
 */
export function seedChecklist(
  labels: readonly string[],
  openIssues: readonly Pick<OpenIssue, 'issueId' | 'label' | 'note'>[],
): ChecklistSeed[] {
  const seeds = labels.map((label): ChecklistSeed => ({
    label,
    issueId: null,
    note: null,
  }));
  const searchLabels = labels.map(normalizeSearchText);
  for (const { issueId, label, note } of openIssues) {
    const searchLabel = normalizeSearchText(label);
    const unclaimedSeed = seeds.find(
      (seed, index) => !seed.issueId && searchLabels[index] === searchLabel,
    );
    if (unclaimedSeed) {
      Object.assign(unclaimedSeed, { issueId, note });
    } else {
      seeds.push({ label, issueId, note });
    }
  }
  return seeds;
}

/** The oldest of `openIssues` that has `label` and no item among `visitItems`. */
export function findIssueToJoin(
  label: string,
  openIssues: readonly Pick<OpenIssue, 'issueId' | 'label'>[],
  visitItems: readonly Pick<ChecklistItem, 'issueId'>[],
): string | null {
  const visitIssueIds = new Set(visitItems.map(item => item.issueId));
  const issue = openIssues.find(
    candidate =>
      !visitIssueIds.has(candidate.issueId) &&
      isSameLabel(candidate.label, label),
  );
  return issue?.issueId ?? null;
}

/** An issue that spans visits is part of their history, so it ends only with a tick. */
export function canUnflag(
  entry: Pick<ChecklistEntry, 'issueItemCount'>,
): boolean {
  return entry.issueItemCount === 1;
}

export interface IssueStatus {
  isOpen: boolean;
  /** The visit that raised an open issue, or that fixed a closed one. */
  visitNumber: number;
}

/**
 * The status of the issue of `entry`, an item of visit `visitNumber`; null when
 * it is not flagged. `done` is the tick on screen, which can be newer than `entry`.
 */
export function getIssueStatus(
  { firstVisitNumber, fixedVisitNumber }: ChecklistEntry,
  done: boolean,
  visitNumber: number,
): IssueStatus | null {
  if (firstVisitNumber === null) {
    return null;
  }
  if (fixedVisitNumber !== null && fixedVisitNumber !== visitNumber) {
    return { isOpen: false, visitNumber: fixedVisitNumber };
  }
  return done
    ? { isOpen: false, visitNumber }
    : { isOpen: true, visitNumber: firstVisitNumber };
}

export interface IssueRemovalEffects {
  /** Fixed issues that lose their only ticked item. */
  reopenedCount: number;
  /** Issues that lose their only item. */
  removedCount: number;
}

/** What deleting `entries` does to their issues. They belong to one visit, which holds at most one item of an issue. */
export function getIssueRemovalEffects(
  entries: readonly Pick<
    ChecklistEntry,
    'done' | 'issueItemCount' | 'issueDoneCount'
  >[],
): IssueRemovalEffects {
  return {
    reopenedCount: entries.filter(
      ({ done, issueItemCount, issueDoneCount }) =>
        done && issueItemCount > 1 && issueDoneCount === 1,
    ).length,
    removedCount: entries.filter(entry => entry.issueItemCount === 1).length,
  };
}
