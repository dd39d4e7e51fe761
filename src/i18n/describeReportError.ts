import type { TFunction } from 'i18next';
import {
  InvalidTextError,
  PdfConversionError,
  PdfTimeoutError,
  ShareSheetError,
  UnsavedPhotosError,
  UnsavedTextError,
} from '../domain/reportErrors';
import { describeError } from './describeError';

export function describeReportError(error: unknown, t: TFunction): string {
  if (error instanceof UnsavedTextError) {
    return t('common.textNotSaved', { cause: describeError(error.cause, t) });
  }
  if (error instanceof InvalidTextError) {
    return t('reports.errors.invalidText');
  }
  if (error instanceof UnsavedPhotosError) {
    return t('reports.errors.unsavedPhotos', { number: error.visitNumber });
  }
  if (error instanceof PdfTimeoutError) {
    return t('reports.errors.timeout');
  }
  if (error instanceof PdfConversionError) {
    return t('reports.errors.conversion');
  }
  if (error instanceof ShareSheetError) {
    return t('reports.errors.shareSheet');
  }
  return describeError(error, t);
}
