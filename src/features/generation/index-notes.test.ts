import { createPages } from '@test/generation';

import { indexNotes } from '@/features/generation/index-notes';
import { createTimeSlicer } from '@/lib/time-slicer';

describe('indexNotes', () => {
  it.each([
    [
      'a definition below another name',
      '# Sailing hazards\n- **Broach**\n- Definition: a sudden turn of the boat into the wind',
      'Sailing hazards',
    ],
    [
      'a second name of a longer phrase',
      'Sailors feared prolonged vitamin deficiency (aka scurvy) on long voyages.',
      'scurvy',
    ],
    [
      'a comparison in brackets',
      'A longer keel raises the **righting moment** (stronger push against the heel of the boat).',
      'righting moment',
    ],
    [
      'an alternative',
      'The load equals a whale lying on a gangplank, or a typical anchor resting on your thumb.',
      'gangplank',
    ],
  ])('does not take %s for a definition', async (_, text, term) => {
    const { passages } = await indexNotes(
      createPages(text),
      createTimeSlicer(new AbortController().signal),
    );
    const definitions = passages
      .flatMap(({ facts }) => facts)
      .filter(({ specificity }) => specificity === 'defining');

    expect(definitions.map((fact) => fact.term.text)).not.toContain(term);
  });
});
