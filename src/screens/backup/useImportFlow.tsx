import type { ReactNode } from 'react';

export function useImportFlow(): {
  startImport: () => unknown;
  importDialog: ReactNode;
} {
  return { startImport: () => undefined, importDialog: null };
}
