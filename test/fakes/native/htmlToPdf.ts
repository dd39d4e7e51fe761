import fs from 'node:fs';
import { basename } from 'node:path';
import type { Phone } from './phone';
import { createNativeError } from './phone';

type PdfOptions = { html: string; padding?: number };

/** The native half of react-native-html-to-pdf. */
export function createHtmlToPdfModule(phone: Phone) {
  const conversions: PdfOptions[] = [];
  return {
    conversions,
    async convert(options: PdfOptions) {
      conversions.push(options);
      const result = await phone.device.pdfRenderer.renderPdf(
        options.html,
        options.padding ?? 10,
      );
      if (result.status === 'timeout') {
        if (phone.platform === 'ios') {
          return new Promise(() => {});
        }
        throw createNativeError(
          'PDF_CONVERSION_TIMEOUT',
          'PDF conversion timed out',
        );
      }
      const filePath = `${phone.temporaryDirectory}/${basename(result.path)}`;
      if (fs.existsSync(result.path)) {
        fs.renameSync(result.path, filePath);
      }
      return { filePath, numberOfPages: '1', base64: '' };
    },
  };
}
