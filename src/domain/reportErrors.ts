/** Typed text could not be stored, so a report would lack it. */
export class UnsavedTextError extends Error {
  name = 'UnsavedTextError';
}

/** A field shows text that is over its limit, so a report would lack it. */
export class InvalidTextError extends Error {
  name = 'InvalidTextError';
}

/** Photos of a visit could not be stored, so a report would lack them. */
export class UnsavedPhotosError extends Error {
  name = 'UnsavedPhotosError';

  constructor(readonly visitNumber: number) {
    super(`visit number ${visitNumber} has photos with status failed`);
  }
}

export class PdfTimeoutError extends Error {
  name = 'PdfTimeoutError';
}

/** The conversion failed, or left no usable file. */
export class PdfConversionError extends Error {
  name = 'PdfConversionError';
}

export class ShareSheetError extends Error {
  name = 'ShareSheetError';
}

export class ReportCancelledError extends Error {
  name = 'ReportCancelledError';
}
