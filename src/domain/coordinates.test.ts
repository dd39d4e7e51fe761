import { buildMapsUrl } from './coordinates';

test.each([
  ['android', 'geo:24.713600,-0.000001?q=24.713600,-0.000001'],
  ['ios', 'https://maps.apple.com/?ll=24.713600,-0.000001'],
])(
  'the maps URL on %s holds the point with 6 decimals',
  (platform, expectedUrl) => {
    expect(buildMapsUrl({ lat: 24.7136, lng: -0.000001 }, platform)).toBe(
      expectedUrl,
    );
  },
);
