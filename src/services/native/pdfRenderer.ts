import pTimeout, { TimeoutError } from 'p-timeout';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { FileStore } from '../fileStore';
import type { PdfRenderer } from '../pdfRenderer';
import { hasErrorCode } from './errorCode';
import { getBaseName } from './filePaths';
import { throwWriteError } from './writeError';

const A4_SIZE_PT = { width: 595, height: 842 };
/** iOS never answers when the page fails to load. Android stops by itself after 30 s. */
const TIMEOUT_MS = 60_000;

export function createNativePdfRenderer(fileStore: FileStore): PdfRenderer {
  /** iOS writes to its temporary directory, and reports success after a failed write. */
  async function moveToCache(filePath: string): Promise<string> {
    const path = `${fileStore.cacheDirectory}/${getBaseName(filePath)}`;
    if (
      path !== filePath &&
      (await fileStore.getByteCount(filePath)) !== null
    ) {
      await fileStore.moveFile(filePath, path);
    }
    return path;
  }

  return {
    appliesPageMargin: Platform.OS === 'ios',

    async renderPdf(html, marginPt) {
      try {
        // No `directory`: on Android it selects storage that Sharer cannot expose.
        const { filePath } = await pTimeout(
          generatePDF({
            html,
            ...A4_SIZE_PT,
            padding: marginPt,
            bgColor: '#FFFFFF',
            shouldPrintBackgrounds: true,
          }),
          { milliseconds: TIMEOUT_MS },
        );
        return { status: 'rendered', path: await moveToCache(filePath) };
      } catch (error) {
        const isTimeout =
          error instanceof TimeoutError ||
          hasErrorCode(error, 'PDF_CONVERSION_TIMEOUT');
        return isTimeout ? { status: 'timeout' } : throwWriteError(error);
      }
    },
  };
}
