import type { PdfRenderer } from '../../src/services/pdfRenderer';
import type { BrowserFileStore } from './fileStore';

/** Prints through the endpoint of server/pdfPlugin.mts. */
export function createPdfRenderer(fileStore: BrowserFileStore): PdfRenderer {
  return {
    appliesPageMargin: false,
    async renderPdf(html) {
      const response = await fetch('/print-pdf', {
        method: 'POST',
        body: html,
      });
      if (!response.ok) {
        throw new Error(
          `/print-pdf returned status ${response.status}: ${await response.text()}`,
        );
      }
      const blob = await response.blob();
      const path = await fileStore.writeTemporaryFile('pdf', 'pdf', blob);
      return { status: 'rendered', path };
    },
  };
}
