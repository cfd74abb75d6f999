import {
  normalizeCharacters,
  removeReferenceMarks,
} from '@/features/extraction/cleanup/normalize-characters';

it.each([
  ['ﬁbrin', 'fibrin'],
  ['10⁹ cells', '10⁹ cells'],
  ['CO₂', 'CO₂'],
  ['𝐹 = 𝑚𝑎', 'F = ma'],
  ['mem\u00ADbrane', 'membrane'],
  ['mem\u00AD', 'mem-'],
  [' 5\u00A0mg\u0000 ', '5 mg'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeCharacters(text)).toBe(expectedText);
});

it.each([
  ['It boils.² It cools.', 'It boils. It cools.'],
  ['The area is 5 m².', 'The area is 5 m².'],
  ['Acids . . . . . . . 12', 'Acids … 12'],
])('reduces the reference marks of %j to %j', (text, expectedText) => {
  expect(removeReferenceMarks(text)).toBe(expectedText);
});
