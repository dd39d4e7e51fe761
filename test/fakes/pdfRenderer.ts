import { randomUUID } from 'node:crypto';
import type { PdfRenderer, PdfResult } from '../../src/services/pdfRenderer';
import type { FakeFileStore } from './fileStore';
import type { Outcome } from './outcome';
import { settleOutcome } from './outcome';

export const FAKE_PDF_CONTENT = '%PDF-1.4\n%%EOF\n';

export function createFakePdfRenderer(fileStore: FakeFileStore) {
  const pdfRenderer = {
    appliesPageMargin: false,
    /** 'empty' and 'missing' report success without a usable file, as iOS does after a failed write. */
    outcome: 'rendered' as Outcome<
      'rendered' | 'timeout' | 'empty' | 'missing'
    >,
    calls: [] as Array<{ html: string; marginPt: number }>,

    async renderPdf(html: string, marginPt: number): Promise<PdfResult> {
      pdfRenderer.calls.push({ html, marginPt });
      const outcome = await settleOutcome(pdfRenderer.outcome);
      if (outcome === 'timeout') {
        return { status: 'timeout' };
      }
      const path = `${fileStore.cacheDirectory}/PDF_${randomUUID()}.pdf`;
      if (outcome !== 'missing') {
        const content = outcome === 'empty' ? '' : FAKE_PDF_CONTENT;
        fileStore.writeBytes(path, Buffer.from(content));
      }
      return { status: 'rendered', path };
    },
  };
  return pdfRenderer satisfies PdfRenderer;
}
