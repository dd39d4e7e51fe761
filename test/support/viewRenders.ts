import * as addItemRow from '../../src/components/checklist/AddItemRow';
import * as checklistRow from '../../src/components/checklist/ChecklistRow';
import * as itemNoteField from '../../src/components/checklist/ItemNoteField';
import * as photoTile from '../../src/components/media/PhotoTile';
import * as sectionHeader from '../../src/components/ui/SectionHeader';
import * as stackHeader from '../../src/components/ui/StackHeader';
import * as dateCard from '../../src/components/visit/VisitDateCard';
import * as notesCard from '../../src/components/visit/VisitNotesCard';

const VIEW_MODULES = {
  AddItemRow: addItemRow,
  ChecklistRow: checklistRow,
  ItemNoteField: itemNoteField,
  PhotoTile: photoTile,
  SectionHeader: sectionHeader,
  StackHeader: stackHeader,
  VisitDateCard: dateCard,
  VisitNotesCard: notesCard,
};

/**
 * Call it before Visit Detail mounts. The returned function lists the renders
 * of its views since `jest.clearAllMocks()`, such as "ChecklistRow Pumps".
 */
export function spyOnVisitViews() {
  const spies = Object.entries(VIEW_MODULES).map(([name, viewModule]) => [
    name,
    jest.spyOn(viewModule, name),
  ]);
  return () =>
    spies.flatMap(([name, spy]) =>
      spy.mock.calls.map(([{ label, title }]) =>
        [name, label ?? title].join(' ').trim(),
      ),
    );
}
