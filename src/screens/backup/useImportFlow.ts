import { createContext, useContext } from 'react';

interface ImportFlow {
  startImport: () => void;
  /** The file chooser is open, or the chosen file is being copied. */
  isPicking: boolean;
}

export const ImportFlowContext = createContext<ImportFlow | null>(null);

export function useImportFlow(): ImportFlow {
  const importFlow = useContext(ImportFlowContext);
  if (!importFlow) {
    throw new Error('useImportFlow requires an ImportFlowProvider ancestor');
  }
  return importFlow;
}
