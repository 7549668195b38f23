import { PixelRatio } from 'react-native';

import { createTypography } from '@/theme/typography';

import { getCharacterWidth, getLineHeight } from './codeMetrics';

jest.mock('react-native', () => ({ PixelRatio: { get: jest.fn() } }));

const theme = { typography: createTypography(16) };

test.each([1, 2, 2.55, 2.625, 2.75, 3])(
  'at pixel ratio %d, 500 lines rounded up as on Android drift by under a pixel',
  pixelRatio => {
    PixelRatio.get.mockReturnValue(pixelRatio);
    const pixelCount = getLineHeight(theme) * pixelRatio;
    expect(500 * (Math.ceil(pixelCount) - pixelCount)).toBeLessThan(1);
  }
);

test('getCharacterWidth follows a font size that is rounded up to whole pixels', () => {
  PixelRatio.get.mockReturnValue(2.625);
  expect(getCharacterWidth(theme)).toBeCloseTo(8);
});
