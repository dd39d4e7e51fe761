import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test } from 'node:test';

const endpoint = new URL('/print-pdf', process.env.PREVIEW_URL);

function postHtml(html: string, origin = endpoint.origin) {
  return fetch(endpoint, { method: 'POST', headers: { origin }, body: html });
}

test('the PDF endpoint prints HTML from the preview', async () => {
  const response = await postHtml('<p>Visit 12</p>');

  assert.match(await response.text(), /^%PDF-/);
});

test('the PDF endpoint refuses another origin', async () => {
  const response = await postHtml('<p>Visit 12</p>', 'http://example.com');

  assert.equal(response.status, 403);
});

test('a printed page loads nothing from the network', async context => {
  let requestCount = 0;
  const imageServer = createServer((_request, response) => {
    requestCount++;
    response.end();
  }).listen(0, '127.0.0.1');
  context.after(() => imageServer.close());
  await once(imageServer, 'listening');
  const { port } = imageServer.address() as AddressInfo;

  const response = await postHtml(`<img src="http://127.0.0.1:${port}/a.png">`);

  assert.equal(response.status, 200);
  assert.equal(requestCount, 0);
});
