import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Blocks Back, swipe-back and any other removal of the screen while it has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const blockedAction = useRef<NavigationAction>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      blockedAction.current = data.action;
      setIsDialogVisible(true);
    }
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  return {
    /** Call it before a navigation other than Back that follows a save or a delete. */
    allowLeaving,
    /** Goes back without asking: after a save or a delete. */
    leaveScreen() {
      allowLeaving();
      navigation.goBack();
    },
    /** The props of DiscardDialog. */
    dialog: {
      visible: isDialogVisible,
      onClose: () => setIsDialogVisible(false),
      onDiscard() {
        if (blockedAction.current) {
          navigation.dispatch(blockedAction.current);
        }
      },
    },
  };
}
