import { darkTheme, fixedColors, lightTheme } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(hex) {
  return hex.match(/[0-9A-F]{2}/g).map(pair => parseInt(pair, 16) / 255);
}

/** Composites `layers`, bottom first, and returns the WCAG relative luminance. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map(
        (value, index) => value * alpha + below[index] * (1 - alpha),
      ),
    )
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(text, ...backgroundLayers) {
  const luminances = [getLuminance([text]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightTheme, darkTheme])('$scheme theme', ({ colors, tones }) => {
  const toneNames = Object.keys(tones);

  describe.each(['background', 'surface', 'surfaceAlt'])('on %s', ground => {
    test.each(['text', 'textSecondary', 'textMuted'])(
      '%s passes WCAG AA',
      name => {
        expect(
          getContrastRatio(colors[name], colors[ground]),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      },
    );

    test.each(toneNames)('%s text passes WCAG AA', name => {
      expect(
        getContrastRatio(tones[name].text, colors[ground]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  describe.each(toneNames)('on a card with the %s tint', name => {
    test.each([
      ['its own text', tones[name].text],
      ['textSecondary', colors.textSecondary],
      ['textMuted', colors.textMuted],
    ])('%s passes WCAG AA', (_label, text) => {
      expect(
        getContrastRatio(text, colors.surface, tones[name].tint),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  test('fieldBorder has the contrast that WCAG AA asks of a control', () => {
    expect(
      getContrastRatio(colors.fieldBorder, colors.background),
    ).toBeGreaterThanOrEqual(3);
  });

  test.each(['primary', 'danger'])(
    'onFill passes WCAG AA on the %s fill',
    name => {
      expect(
        getContrastRatio(colors.onFill, tones[name].fill),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

test.each(['ink', 'paperMuted'])('%s passes WCAG AA on paper', name => {
  expect(
    getContrastRatio(fixedColors[name], fixedColors.paper),
  ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
