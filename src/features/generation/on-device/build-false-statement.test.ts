import { buildFalseStatement } from '@/features/generation/on-device/build-false-statement';

const SWAP = { answer: 'barometer', distractor: 'anemometer' };

it('replaces the answer with the distractor', () => {
  expect(buildFalseStatement('The barometer measures air pressure.', SWAP)).toBe(
    'The anemometer measures air pressure.',
  );
});

it.each([
  ['a hedge', 'The barometer usually hangs indoors.'],
  ['a negation', 'The barometer does not measure rainfall.'],
  ['a list', 'The barometer and the windsock belong to the station.'],
  ['a reference to other text', 'This barometer measures air pressure.'],
  ['an indefinite article before the answer', 'A barometer measures air pressure.'],
  ['a repeated answer', 'The aneroid barometer replaced the mercury barometer.'],
  ['the answer inside a longer word', 'Mercury barometers measure air pressure.'],
  ['no verb', 'The old brass barometer.'],
  ['no sentence ending', 'The barometer'],
])('returns null for a sentence with %s', (_description, sentence) => {
  expect(buildFalseStatement(sentence, SWAP)).toBeNull();
});
