import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction {
  label: string;
  icon: IconName;
  detail?: string | null;
  destructive?: boolean;

  onPress: () => void;
}

interface ActionSheetProps extends Omit<OverlayProps, 'onClosed'> {
  title: string;
  actions: readonly SheetAction[];
}

/** Runs the chosen action after the sheet has closed, so the action may open a picker or another modal. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { deferAction, runAction } = useDeferredAction();

  function chooseAction(action: SheetAction) {
    deferAction(action.onPress);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} onClosed={runAction}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.detail}
            tone={action.destructive ? 'danger' : undefined}

            chevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
