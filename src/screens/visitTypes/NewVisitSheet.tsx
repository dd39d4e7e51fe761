import type { ProjectOverview } from '../../domain/summaries';

interface NewVisitSheetProps {
  project: ProjectOverview;
  openIssueCount: number;
  visible: boolean;
  onClose: () => void;
}

export function NewVisitSheet(_props: NewVisitSheetProps) {
  return null;
}
