import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { createContext, useCallback, useContext, useState } from 'react';
import type { VisitEdits } from '../usecases/visits/visitEdits';
import { createVisitEdits } from '../usecases/visits/visitEdits';
import { useRuntime } from '../context/RuntimeContext';

const VisitEditsContext = createContext<VisitEdits | null>(null);

/** Holds the edits of one Visit Detail screen, and stores typed text when the user leaves it. */
export function VisitEditsProvider({ children }: { children: ReactNode }) {
  const { autosave } = useRuntime();
  const [edits] = useState(() => createVisitEdits(autosave.getDraftTexts()));
  useFocusEffect(
    useCallback(() => () => void autosave.flushDrafts(), [autosave]),
  );
  return <VisitEditsContext value={edits}>{children}</VisitEditsContext>;
}

export function useVisitEdits(): VisitEdits {
  const edits = useContext(VisitEditsContext);
  if (!edits) {
    throw new Error('useVisitEdits was called outside VisitEditsProvider');
  }
  return edits;
}
