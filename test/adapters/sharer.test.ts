import { PLATFORMS, startPhone } from './startPhone';

describe.each(PLATFORMS)('on %s', platform => {
  async function shareReport(outcome) {
    const { services, device } = startPhone(platform);
    const path = `${services.fileStore.cacheDirectory}/report.pdf`;
    await services.fileStore.writeFile(path, '%PDF', 'utf8');
    device.sharer.outcome = outcome;
    return services.sharer.shareFile({ path, mimeType: 'application/pdf' });
  }

  test('dismissing the share sheet is a result', async () => {
    expect(await shareReport('cancelled')).toBe('cancelled');
  });

  test('a failed share rejects', async () => {
    await expect(shareReport(new Error('activityError'))).rejects.toThrow(
      'activityError',
    );
  });
});
