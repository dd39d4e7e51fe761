import type { ChecklistItem } from './entities';
import type { ChecklistEntry, OpenIssue } from './summaries';
import { normalizeSearchText } from './text';

export type ChecklistSeed = Pick<ChecklistItem, 'label' | 'issueId' | 'note'>;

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
