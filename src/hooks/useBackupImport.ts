import { useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { PhoneSummary } from '../domain/backupFormat';
import { discardArchive } from '../usecases/backup/backupFiles';
import {
  importBackup,
  importOverDamagedDatabase,
} from '../usecases/backup/importBackup';
import type { InspectedBackup } from '../usecases/backup/inspectBackup';
import {
  inspectBackup,
  pickBackupFile,
} from '../usecases/backup/inspectBackup';
import { summarizePhone } from '../usecases/backup/summarizePhone';

export type ImportState =
  | { step: 'idle' | 'picking' | 'checking' | 'imported' }
  /** `phone` is null when the database is damaged. */
  | { step: 'confirming'; backup: InspectedBackup; phone: PhoneSummary | null }
  | { step: 'importing'; progress?: number }
  | { step: 'failed'; error: unknown };

/** Changes each time an import replaces the records. */
export function useImportCount(): number {
  return useStore(useRuntime().importCount);
}

export function useBackupImport() {
  const runtime = useRuntime();
  const { fileStore } = runtime.services;
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  async function checkFile(archivePath: string) {
    setState({ step: 'checking' });
    const backup = await inspectBackup(runtime, archivePath);
    try {
      const phone = await summarizePhone(runtime, backup.exportedAt);
      setState({ step: 'confirming', backup, phone });
    } catch (error) {
      await discardArchive(fileStore, archivePath);
      throw error;
    }
  }

  async function chooseFile() {
    setState({ step: 'picking' });
    try {
      const archivePath = await pickBackupFile(runtime);
      if (archivePath === null) {
        setState({ step: 'idle' });
      } else {
        await checkFile(archivePath);
      }
    } catch (error) {
      setState({ step: 'failed', error });
    }
  }

  /** The phone reports each file; rendering each one would starve the UI. */
  function showProgress(fraction: number) {
    const progress = Math.floor(fraction * 100) / 100;
    setState(current =>
      current.step === 'importing' && current.progress !== progress
        ? { step: 'importing', progress }
        : current,
    );
  }

  async function confirmImport() {
    if (state.step !== 'confirming') {
      return;
    }
    const runImport = state.phone ? importBackup : importOverDamagedDatabase;
    setState({ step: 'importing' });
    try {
      await runImport(runtime, state.backup, showProgress);
      setState({ step: 'imported' });
    } catch (error) {
      setState({ step: 'failed', error });
    }
  }

  function resetImport() {
    if (state.step === 'confirming') {
      void discardArchive(fileStore, state.backup.archivePath);
    }
    setState({ step: 'idle' });
  }

  return { state, chooseFile, confirmImport, resetImport };
}
