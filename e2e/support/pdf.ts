import { getDocumentProxy } from 'unpdf';

export interface PdfTextRun {
  text: string;
  leftPt: number;
  rightPt: number;
}

export interface PdfPage {
  widthPt: number;
  heightPt: number;
  /** In the order in which they were printed. */
  runs: PdfTextRun[];
}

export interface PdfSummary {
  pages: PdfPage[];
  /** All text, on one line. Arabic comes out reordered, so assert it on the HTML instead. */
  text: string;
  fontNames: string[];
  /** Identical images count once. */
  jpegCount: number;
  transparentImageCount: number;
}

export async function readPdf(bytes: Buffer): Promise<PdfSummary> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const runs = items.flatMap(item =>
      'str' in item && item.str.trim()
        ? [
            {
              text: item.str,
              leftPt: item.transform[4],
              rightPt: item.transform[4] + item.width,
            },
          ]
        : [],
    );
    pages.push({ widthPt: width, heightPt: height, runs });
  }
  await pdf.destroy();

  // Chromium writes font and image dictionaries uncompressed.
  const source = bytes.toString('latin1');
  const findAll = (pattern: RegExp) => source.match(pattern) ?? [];
  return {
    pages,
    text: pages.flatMap(page => page.runs.map(run => run.text)).join(' '),
    fontNames: [...new Set(findAll(/(?<=\/FontName \/[A-Z]{6}\+)\S+/g))].sort(),
    jpegCount: findAll(/\/Filter \/DCTDecode/g).length,
    transparentImageCount: findAll(/\/SMask \d+ 0 R/g).length,
  };
}
