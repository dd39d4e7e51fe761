import type { ChecklistItem } from './entities';
import type { OpenIssue } from './summaries';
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
