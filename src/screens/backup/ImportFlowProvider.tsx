import type { ReactNode } from 'react';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { useDeferredAction } from '../../components/ui/useDeferredAction';
import { useBackupImport, useImportCount } from '../../hooks/useBackupImport';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { ImportDialog } from './ImportDialog';
import { ImportFlowContext } from './useImportFlow';

/**
 * Owns the import flow from above every screen, because an import replaces the
 * screen that started it: `children` remount, which resets navigation.
 */
export function ImportFlowProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const promptForNotifications = useNotificationPrompt();
  const importCount = useImportCount();
  const { state, chooseFile, confirmImport, resetImport } = useBackupImport();
  const { deferAction, runAction } = useDeferredAction();

  function startImport() {
    if (state.step === 'idle') {
      void chooseFile();
    }
  }

  function chooseAnother() {
    deferAction(chooseFile);
    resetImport();
  }

  function handleClosed() {
    if (state.step === 'imported') {
      resetImport();
      showSnackbar({ message: t('backup.import.done') });
      promptForNotifications();
    } else {
      runAction();
    }
  }

  return (
    <ImportFlowContext
      value={{ startImport, isPicking: state.step === 'picking' }}
    >
      <Fragment key={importCount}>{children}</Fragment>
      <ImportDialog
        state={state}
        onConfirm={() => void confirmImport()}
        onChooseAnother={chooseAnother}
        onClose={resetImport}
        onClosed={handleClosed}
      />
    </ImportFlowContext>
  );
}
