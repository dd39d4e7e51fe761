import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { launchChromium } from './launchChromium.mts';

/** Serves POST /print-pdf, which turns an HTML body into an A4 PDF. */
export function createPdfPlugin(): Plugin {
  function addEndpoint({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/print-pdf', handleRequest);
  }
  return {
    name: 'jawla:pdf',
    configureServer: addEndpoint,
    configurePreviewServer: addEndpoint,
  };
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { origin, host } = request.headers;
  if (request.method !== 'POST' || origin !== `http://${host}`) {
    response.writeHead(403).end('Only a same-origin POST is accepted');
    return;
  }
  try {
    const pdf = await printPdf(await readText(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}

/** The page runs no script and loads nothing but data URIs. */
async function printPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.route('**', route => route.abort());
    await page.setContent(html);
    await page.evaluate('document.fonts.ready');
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
