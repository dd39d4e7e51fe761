import { useRef } from 'react';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  detail?: string | null;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends OverlayProps {
  title: string;
  actions: readonly SheetAction[];
}

/** Runs the chosen action after the sheet has closed, so the action may open a picker or another modal. */
export function ActionSheet({
  actions,
  onClosed,
  ...sheetProps
}: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    onClosed?.();
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.detail}
            tone={action.destructive ? 'danger' : undefined}
            disabled={action.disabled}
            chevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
