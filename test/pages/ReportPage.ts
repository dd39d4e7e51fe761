import { waitFor } from '@testing-library/react-native';
import { getLastReport } from '../support/reports';
import { Page } from './Page';

/** What follows "Share report": the progress dialog, a failure, or the share sheet. */
export class ReportPage extends Page {
  /** Resolves to the file offered to the share sheet, with the document that it was printed from. */
  async waitForSharedReport() {
    const { sharedFiles } = this.device.services.sharer;
    await waitFor(() => expect(sharedFiles).not.toHaveLength(0));
    return { ...sharedFiles.at(-1), ...getLastReport(this.device) };
  }

  isProgressShown() {
    return this.queryText(this.t('reports.progress.title')) !== null;
  }

  isFailureShown() {
    return this.queryText(this.t('reports.errors.title')) !== null;
  }

  retry() {
    return this.press(this.t('common.actions.retry'));
  }

  cancel() {
    return this.press(this.t('common.actions.cancel'));
  }
}
