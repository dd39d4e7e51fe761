import { PLATFORMS, startPhone } from './startPhone';

const HTML = '<p>Visit 12</p>';

describe.each(PLATFORMS)('on %s', platform => {
  test('pages are white A4 with backgrounds, in the default directory', async () => {
    const { services, modules } = startPhone(platform);

    await services.pdfRenderer.renderPdf(HTML, 36);

    expect(modules.HtmlToPdf.conversions).toEqual([
      {
        html: HTML,
        width: 595,
        height: 842,
        padding: 36,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      },
    ]);
  });

  test('only iOS applies the margin', () => {
    const { pdfRenderer } = startPhone(platform).services;

    expect(pdfRenderer.appliesPageMargin).toBe(platform === 'ios');
  });

  test('a conversion that never answers times out', async () => {
    const { services, device } = startPhone(platform);
    device.pdfRenderer.outcome = 'hang';
    jest.useFakeTimers();

    const rendering = services.pdfRenderer.renderPdf(HTML, 36);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await rendering).toEqual({ status: 'timeout' });
  });

  test('a failed conversion rejects', async () => {
    const { services, device } = startPhone(platform);
    device.pdfRenderer.outcome = new Error('Layout failed');

    await expect(services.pdfRenderer.renderPdf(HTML, 36)).rejects.toThrow(
      'Layout failed',
    );
  });
});

test("Android's own timeout is a result", async () => {
  const { services, device } = startPhone('android');
  device.pdfRenderer.outcome = 'timeout';

  expect(await services.pdfRenderer.renderPdf(HTML, 36)).toEqual({
    status: 'timeout',
  });
});

test('on iOS, a failed write yields a path with no file', async () => {
  const { services, device } = startPhone('ios');
  device.pdfRenderer.outcome = 'missing';

  const { path } = await services.pdfRenderer.renderPdf(HTML, 36);

  expect(await services.fileStore.getByteCount(path)).toBeNull();
});
