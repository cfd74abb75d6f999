import { fitLabels } from '@/features/analytics/fit-labels';

const METRICS = { chartWidth: 300, fontSize: 12 };

const DAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].map((text, index) => ({
  text,
  centerX: 50 + index * 40,
  centerY: 100,
}));

it.each([
  [12, ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']],
  [24, ['Mon', 'Wed', 'Fri']],
])('at font size %i, keeps %j', (fontSize, expectedTexts) => {
  const labels = fitLabels(DAY_LABELS, { ...METRICS, fontSize });

  expect(labels.map((label) => label.text)).toEqual(expectedTexts);
});

it('keeps neighbouring labels at different heights', () => {
  const labels = [
    { text: '1200', centerX: 50, centerY: 10 },
    { text: '30', centerX: 60, centerY: 80 },
  ];

  expect(fitLabels(labels, METRICS)).toHaveLength(2);
});

it.each([
  [5, { x: 0, anchor: 'start' }],
  [295, { x: 300, anchor: 'end' }],
])('aligns a label centred at %i with the edge that would cut it off', (centerX, expected) => {
  expect(fitLabels([{ text: '21 Jan', centerX, centerY: 0 }], METRICS)).toMatchObject([expected]);
});
