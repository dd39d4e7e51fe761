export type PdfResult =
  /** `path` is a new file in the cache directory; a failed write can leave it missing or empty. */
  { status: 'rendered'; path: string } | { status: 'timeout' };

export interface PdfRenderer {
  /** True when `marginPt` is applied; otherwise the HTML must declare `@page` margins. */
  readonly appliesPageMargin: boolean;
  /** Prints to A4. Calls must not overlap. */
  renderPdf(html: string, marginPt: number): Promise<PdfResult>;
}
