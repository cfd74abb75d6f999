import { getPageQuality } from '@/features/extraction/page-quality';

it.each([
  [19, 1, 'empty'],
  [20, 1, 'readable'],
  [20, 0.7, 'readable'],
  [20, 0.69, 'lowConfidence'],
])(
  'rates %d characters at confidence %d as %s',
  (characterCount, ocrConfidence, expectedQuality) => {
    expect(getPageQuality({ text: 'a'.repeat(characterCount), ocrConfidence })).toBe(
      expectedQuality,
    );
  },
);
