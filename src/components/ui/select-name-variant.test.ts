import { selectNameVariant } from '@/components/ui/select-name-variant';

it.each(['display', 'title'] as const)('keeps maxVariant %s if every word fits', (maxVariant) => {
  expect(selectNameVariant('Cell Biology', 238, maxVariant)).toBe(maxVariant);
});

it.each([
  [448, 'display'],
  [238, 'title'],
  [188, 'heading'],
])('fits a long word into a width of %d with the %s variant', (availableWidth, expected) => {
  expect(selectNameVariant('Thermodynamics', availableWidth, 'display')).toBe(expected);
});

it('treats a hyphen as a line break opportunity', () => {
  expect(selectNameVariant('cell-biology-week-one', 238, 'display')).toBe('display');
});
