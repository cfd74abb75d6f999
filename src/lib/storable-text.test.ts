import { replaceUnstorableCharacters } from '@/lib/storable-text';

it.each([
  ['replaces NUL', 'a\0b', 'a b'],
  ['replaces a lone high surrogate', 'a\uD83D', 'a\uFFFD'],
  ['replaces a lone low surrogate', '\uDE00a', '\uFFFDa'],
  ['keeps a surrogate pair', '\uD83D😀', '\uFFFD😀'],
])('%s', (_title, text, expected) => {
  expect(replaceUnstorableCharacters(text)).toBe(expected);
});
