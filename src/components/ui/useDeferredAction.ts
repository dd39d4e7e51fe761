import { useRef } from 'react';

/** Holds an action that was chosen inside a modal. Call `runAction` from the modal's `onClosed`. */
export function useDeferredAction() {
  const deferredAction = useRef<() => void>(null);

  return {
    deferAction(action: () => void) {
      deferredAction.current = action;
    },
    runAction() {
      const action = deferredAction.current;
      deferredAction.current = null;
      action?.();
    },
  };
}
