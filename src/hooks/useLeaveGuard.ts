import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back Back, swipe-back and any other removal of the screen while it has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const heldAction = useRef<NavigationAction>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      heldAction.current = data.action;
      setIsAsking(true);
    }
  });

  return {
    /** Call it before navigating away after a save or a delete. */
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    /** The props of DiscardDialog. */
    dialog: {
      visible: isAsking,
      onClose: () => setIsAsking(false),
      onDiscard() {
        if (heldAction.current) {
          navigation.dispatch(heldAction.current);
        }
      },
    },
  };
}
